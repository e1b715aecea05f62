# Numbers to call. The first two weights are the product's promise, and are never fitted.

rule callback.number 0.6 fixed callbackNumberPattern callback
  all @callback-number

rule callback.urgent 0.45 fixed urgency
  all @urgent, @callback

# Families of lures share weight, so that a rare wording is not left too light
rule strong-lure.call 0 wording
  all @strong-lure, @business-call
rule strong-lure.brand-call 0 wording
  all @strong-lure, @callback, @organisation
rule account-lure.call 0 bank accountProblem
  all @account-lure, @business-call
rule account-lure.brand-call 0 bank accountProblem
  all @account-lure, @callback, @organisation
rule delivery-lure.call 0 delivery deliveryProblem
  all @delivery-lure, @business-call
rule delivery-lure.brand-call 0 delivery deliveryProblem
  all @delivery-lure, @callback, @organisation
rule official-lure.call 0.07 payment authority
  all @official-lure, @business-call
rule official-lure.brand-call 0.39 payment authority
  all @official-lure, @callback, @organisation
rule offer-lure.call 0.04 prize
  all @offer-lure, @business-call
rule offer-lure.brand-call 0.15 prize
  all @offer-lure, @callback, @organisation


# Names an organisation, and gives a number that is not one of its own
rule bank-brand.call 0 max=0.35 callbackNumberPattern bank callback
  all @bank-brand, @callback
rule shop-brand.call 0.35 max=0.35 callbackNumberPattern callback
  all @shop-brand, @callback
rule courier-brand.call 0.35 max=0.35 callbackNumberPattern delivery callback
  all @courier-brand, @callback
rule official-brand.call 0 max=0.35 callbackNumberPattern payment callback
  all @official-brand, @callback
rule service-brand.call 0 max=0.35 callbackNumberPattern payment callback
  all @service-brand, @callback

rule some-account-locked.link 0.2 min=0.2 bank accountProblem
  all @some-account-locked, @open-link
rule some-account-locked.call 0.59 min=0.4 bank accountProblem
  all @some-account-locked, @callback

# Only of a bank whose numbers we hold can we say that this is none of them
rule known-bank.call 0 max=0.35 callbackNumberPattern bank callback
  all @bank-with-numbers, @bank-brand, @callback
rule known-bank.lure-call 0 callbackNumberPattern bank callback
  all @bank-with-numbers, @bank-brand, @callback, @account-lure | @not-you | @cancel-charge
rule known-bank.local-call 0.81 min=0.4 callbackNumberPattern bank callback
  all @bank-with-numbers, @bank-brand, @callback, <local-phone>, @account-lure | @not-you | @cancel-charge

# The kind of line. An organisation gives neither a mobile nor a number abroad.
rule callback.premium 0.86 min=0.25 callbackNumberPattern callback
  all <premium-phone>, @callback
rule callback.premium-with-lure 0.15 min=0.15 callbackNumberPattern callback
  all <premium-phone>, @callback, @lure
rule callback.mobile-with-lure 0 callbackNumberPattern callback
  all <mobile-phone>, @business-call, @strong-lure | @charged | @cancel-charge | @cut-off
rule callback.foreign-with-offer 0.42 callbackNumberPattern callback
  all <foreign-phone>, @business-call, @offer-lure | @won | @easy-pay | @account-lure
rule callback.local-for-brand 0.04 callbackNumberPattern callback
  all <local-phone> | <mobile-phone>, @callback, @bank-brand | @shop-brand | @official-brand, @strong-lure | @cancel-charge | @charged
rule callback.local-to-undo 0 callbackNumberPattern callback
  all <local-phone>, @callback, @not-you | @cancel-charge
rule callback.mobile-to-undo 0.41 min=0.3 callbackNumberPattern callback
  all <mobile-phone>, @callback, @not-you | @account-lure | @cancel-charge, @charged | @account | @bank-brand | @withdrawal-word | @money
rule callback.mobile-for-bank 0.78 callbackNumberPattern callback
  all <mobile-phone>, @business-call, @bank-brand | @withdrawal-word | @identity-word
rule callback.toll-free-with-lure 0.34 callbackNumberPattern callback
  all <toll-free-phone>, @callback, @offer-lure | @official-lure | @auto-renewed | @arrest-threat

# The fake invoice: a charge, and a line to call to undo it
rule fake-invoice.call 0 payment unknownCharge
  all @auto-renewed | @charged | @dear-item, @cancel-charge | @refund-line | @not-you, @callback
rule shop-not-you.call 0.25 payment unknownCharge
  all @not-you | @cancel-charge, @shop-brand, @callback
rule fake-shop-invoice.call 0.14 payment unknownCharge
  all @money, @shop-brand, @callback
rule brand-demands-money.call 0.46 payment debt
  all @money, @service-brand | @official-brand | @courier-brand, @callback, <local-phone> | <mobile-phone>
rule dear-item-charged.call 0.75 payment unknownCharge
  all @dear-item, @charged | @auto-renewed | @not-you, @callback
rule prize-worth-money.call 0.71 prize
  all @won, @money | @dear-item | @claim, @callback
rule offer-with-fee.call 0.36 payment debt
  all @advance-fee, @offer-lure | @official-lure | @won | @delivery-lure, @callback
rule cut-off-today.call 0.54 min=0.4 payment debt
  all @cut-off, @within-the-hour, @pay-demand | @owed, @callback
rule officer-threatens.call 0.65 payment authority
  all @arrest-threat, @official-title | @fee-word | @pay-demand | @money, @callback
rule agency-threatens-arrest.call 0.83 min=0.3 payment authority
  all @arrest-threat, @official-brand, @callback
rule pay-or-else.call 0.51 payment debt
  all @arrest-threat | @penalty-threat, @owed | @pay-demand | @fine-owed | @toll-owed, @callback
rule locked-and-restore.call 0.46 bank accountProblem
  all @account-locked, @restore-access | @verify-details | @hurry, @callback
rule prize-to-claim.call 0.62 prize
  all @won | @gift | @money-waiting | @benefit-offer, @claim, @callback
