# Payment demands: each lure, with each way to act on it.

rule owed.suspect-link 0 max=0.5 payment debt
  all @owed, @suspect-link
rule owed.brand-link 0.1 payment debt
  all @owed, @open-link, @organisation
rule owed.call 0 max=0.35 payment debt
  all @owed, @callback
rule owed.brand-call 0 payment debt
  all @owed, @callback, @organisation

rule toll-owed.link 0.69 payment debt
  all @toll-owed, @open-link
rule toll-owed.suspect-link 0.21 payment debt
  all @toll-owed, @suspect-link
rule toll-owed.call 0.33 payment debt
  all @toll-owed, @callback
rule toll-owed.reply 0.23 payment debt
  all @toll-owed, @open-reply

rule fine-owed.link 0.41 max=0.5 payment debt
  all @fine-owed, @open-link
rule fine-owed.suspect-link 0.35 max=0.5 payment debt
  all @fine-owed, @suspect-link
rule fine-owed.call 0.29 max=0.35 payment debt
  all @fine-owed, @callback
rule fine-owed.reply 0.32 max=0.5 payment debt
  all @fine-owed, @open-reply

rule penalty-threat.link 0.22 max=0.5 payment debt
  all @penalty-threat, @open-link
rule penalty-threat.suspect-link 0.05 max=0.5 payment debt
  all @penalty-threat, @suspect-link
rule penalty-threat.call 0.29 max=0.35 payment debt
  all @penalty-threat, @callback

rule cut-off.suspect-link 0.27 max=0.5 payment debt
  all @cut-off, @suspect-link
rule cut-off.call 0 max=0.35 payment debt
  all @cut-off, @callback
rule cut-off.brand-call 0.4 payment debt
  all @cut-off, @callback, @organisation

rule payment-failed.link 0 max=0.5 payment accountProblem
  all @payment-failed, @open-link
rule payment-failed.suspect-link 0 max=0.5 payment accountProblem
  all @payment-failed, @suspect-link
rule payment-failed.brand-link 0.34 payment accountProblem
  all @payment-failed, @open-link, @organisation
rule payment-failed.call 0 max=0.35 payment accountProblem
  all @payment-failed, @callback
rule payment-failed.brand-call 0 payment accountProblem
  all @payment-failed, @callback, @organisation

rule update-card.link 0 max=0.5 payment asksDetails
  all @update-card, @open-link
rule update-card.suspect-link 0 max=0.5 payment asksDetails
  all @update-card, @suspect-link
rule update-card.brand-link 0.46 payment asksDetails
  all @update-card, @open-link, @organisation
rule update-card.call 0.05 max=0.35 payment asksDetails
  all @update-card, @callback

rule pay-demand.suspect-link 0 max=0.5 payment debt
  all @pay-demand, @suspect-link
rule pay-demand.call 0 max=0.35 payment debt
  all @pay-demand, @callback
rule pay-demand.brand-call 0.05 payment debt
  all @pay-demand, @callback, @organisation

rule auto-renewed.suspect-link 0 max=0.5 payment unknownCharge
  all @auto-renewed, @suspect-link
rule auto-renewed.call 0.35 max=0.35 payment unknownCharge
  all @auto-renewed, @callback
rule auto-renewed.brand-call 0.27 payment unknownCharge
  all @auto-renewed, @callback, @organisation

rule dear-item.suspect-link 0.22 max=0.5 payment wording
  all @dear-item, @suspect-link
rule dear-item.call 0.35 max=0.35 payment wording
  all @dear-item, @callback

rule refund-line.suspect-link 0.36 max=0.5 payment wording
  all @refund-line, @suspect-link
rule refund-line.call 0.21 max=0.35 payment wording
  all @refund-line, @callback

rule warranty.link 0.15 payment debt
  all @warranty, @open-link
rule warranty.call 0.33 payment debt
  all @warranty, @callback

rule money.suspect-link 0 max=0.5 payment wording
  all @money, @suspect-link
rule money.brand-call 0 payment wording
  all @money, @callback, @organisation
