# Numbers to call. The first two weights are the product's promise, and are never fitted.

rule callback.number 0.6 fixed callbackNumberPattern callback
  all @callback-number

rule callback.urgent 0.45 fixed urgency
  all @urgent, @callback

rule lure.call 0 wording
  all @posing-lure, @callback
rule disguised-word.call 0.2 min=0.2 disguise
  all <disguised-word>, @callback

# Names an organisation, and gives a number that is not one of its own
rule bank-brand.call 0 max=0.35 callbackNumberPattern bank callback
  all @bank-brand, @callback
rule shop-brand.call 0.35 max=0.35 callbackNumberPattern callback
  all @shop-brand, @callback
rule courier-brand.call 0.31 max=0.35 callbackNumberPattern delivery callback
  all @courier-brand, @callback
rule official-brand.call 0.07 max=0.35 callbackNumberPattern payment callback
  all @official-brand, @callback
rule service-brand.call 0.21 max=0.35 callbackNumberPattern payment callback
  all @service-brand, @callback

# The fake invoice: a charge, and a line to call to undo it
rule fake-invoice.call 0.04 payment unknownCharge
  all @auto-renewed | @charged | @dear-item, @cancel-charge | @refund-line | @not-you, @callback
rule fake-shop-invoice.call 0 payment unknownCharge
  all @money, @shop-brand, @callback
rule cut-off-today.call 0 payment debt
  all @cut-off, @within-the-hour | @hurry | @pay-demand, @callback
rule pay-or-else.call 0.23 payment debt
  all @arrest-threat | @penalty-threat, @owed | @pay-demand | @fine-owed | @toll-owed, @callback
rule locked-and-restore.call 0.44 bank accountProblem
  all @account-locked, @restore-access | @verify-details | @hurry, @callback
rule prize-to-claim.call 0.26 prize
  all @won | @gift | @money-waiting | @benefit-offer, @claim, @callback
