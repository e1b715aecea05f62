# Fake parcel, redelivery and customs notices: each lure, with each way to act on it.

rule parcel-stuck.link 0 max=0.5 delivery deliveryProblem
  all @parcel-stuck, @business-link
rule parcel-stuck.suspect-link 0.37 max=0.5 delivery deliveryProblem
  all @parcel-stuck, @suspect-link
rule parcel-stuck.brand-link 0.07 delivery deliveryProblem
  all @parcel-stuck, @open-link, @organisation
rule parcel-stuck.call 0 max=0.35 delivery deliveryProblem
  all @parcel-stuck, @business-call
rule parcel-stuck.brand-call 0 delivery deliveryProblem
  all @parcel-stuck, @callback, @organisation

rule bad-address.link 0.28 max=0.5 delivery deliveryProblem
  all @bad-address, @business-link
rule bad-address.suspect-link 0.45 max=0.5 delivery deliveryProblem
  all @bad-address, @suspect-link
rule bad-address.call 0 max=0.35 delivery deliveryProblem
  all @bad-address, @business-call

rule parcel-fee.link 0.48 max=0.5 delivery debt
  all @parcel-fee, @business-link
rule parcel-fee.suspect-link 0.5 max=0.5 delivery debt
  all @parcel-fee, @suspect-link
rule parcel-fee.call 0.16 max=0.35 delivery debt
  all @parcel-fee, @business-call

rule rebook.link 0.19 max=0.5 delivery deliveryProblem
  all @rebook, @business-link
rule rebook.suspect-link 0.19 max=0.5 delivery deliveryProblem
  all @rebook, @suspect-link
rule rebook.call 0 max=0.35 delivery deliveryProblem
  all @rebook, @business-call

rule parcel-notice.link 0 max=0.5 delivery wording
  all @parcel-notice, @business-link
rule parcel-notice.suspect-link 0 max=0.2 delivery wording
  all @parcel-notice, @suspect-link
rule parcel-notice.call 0 max=0.2 delivery wording
  all @parcel-notice, @business-call
