import { Asset } from "expo-asset"
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto"
import { readAsset, sharedFolder } from "./storage"
import type { RuleFilesPlatform } from "./types"

export const platform: RuleFilesPlatform = {
  folder: sharedFolder,
  readBundledRules: () =>
    readAsset(Asset.fromModule(require("../../generated/rules.bin"))),
  uniqueId: randomUUID,

  // Native, because a loop over megabytes takes seconds on a phone, which has no JIT.
  async sha256Hex(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, "0")).join("")
  },
}
