# Fake parcel, redelivery and customs notices: each lure, with each way to act on it.

rule parcel-stuck.link 0.11 max=0.5 delivery deliveryProblem
  all @parcel-stuck, @open-link
rule parcel-stuck.suspect-link 0.29 max=0.5 delivery deliveryProblem
  all @parcel-stuck, @suspect-link
rule parcel-stuck.brand-link 0.05 delivery deliveryProblem
  all @parcel-stuck, @open-link, @organisation
rule parcel-stuck.call 0 max=0.35 delivery deliveryProblem
  all @parcel-stuck, @callback
rule parcel-stuck.brand-call 0 delivery deliveryProblem
  all @parcel-stuck, @callback, @organisation

rule bad-address.link 0.21 max=0.5 delivery deliveryProblem
  all @bad-address, @open-link
rule bad-address.suspect-link 0.3 max=0.5 delivery deliveryProblem
  all @bad-address, @suspect-link
rule bad-address.call 0.15 max=0.35 delivery deliveryProblem
  all @bad-address, @callback

rule parcel-fee.link 0.47 max=0.5 delivery debt
  all @parcel-fee, @open-link
rule parcel-fee.suspect-link 0.3 max=0.5 delivery debt
  all @parcel-fee, @suspect-link
rule parcel-fee.call 0 max=0.35 delivery debt
  all @parcel-fee, @callback

rule rebook.link 0.11 max=0.5 delivery deliveryProblem
  all @rebook, @open-link
rule rebook.suspect-link 0.11 max=0.5 delivery deliveryProblem
  all @rebook, @suspect-link
rule rebook.call 0 max=0.35 delivery deliveryProblem
  all @rebook, @callback

rule parcel-notice.link 0 max=0.5 delivery wording
  all @parcel-notice, @open-link
rule parcel-notice.suspect-link 0.09 max=0.5 delivery wording
  all @parcel-notice, @suspect-link
rule parcel-notice.call 0 max=0.35 delivery wording
  all @parcel-notice, @callback
