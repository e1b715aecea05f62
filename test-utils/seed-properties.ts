import fc from "fast-check"

// A fixed seed makes a failure repeat. PROPERTY_SEED=7 npm test explores other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) })
