# Payment demands: each lure, with each way to act on it.

rule owed.suspect-link 0 max=0.5 payment debt
  all @owed, @suspect-link
rule owed.brand-link 0 payment debt
  all @owed, @open-link, @organisation
rule owed.call 0 max=0.35 payment debt
  all @owed, @business-call
rule owed.brand-call 0 payment debt
  all @owed, @callback, @organisation

rule toll-owed.link 0.73 payment debt
  all @toll-owed, @business-link
rule toll-owed.suspect-link 0.35 payment debt
  all @toll-owed, @suspect-link
rule toll-owed.call 0.28 payment debt
  all @toll-owed, @business-call
rule toll-owed.reply 0.17 payment debt
  all @toll-owed, @open-reply

rule fine-owed.link 0.22 max=0.5 payment debt
  all @fine-owed, @business-link
rule fine-owed.suspect-link 0.5 max=0.5 payment debt
  all @fine-owed, @suspect-link
rule fine-owed.call 0.35 max=0.35 payment debt
  all @fine-owed, @business-call
rule fine-owed.reply 0.48 max=0.5 payment debt
  all @fine-owed, @open-reply

rule penalty-threat.link 0.08 max=0.5 payment debt
  all @penalty-threat, @business-link
rule penalty-threat.suspect-link 0.27 max=0.5 payment debt
  all @penalty-threat, @suspect-link
rule penalty-threat.call 0.35 max=0.35 payment debt
  all @penalty-threat, @business-call

rule cut-off.suspect-link 0.18 max=0.5 payment debt
  all @cut-off, @suspect-link
rule cut-off.call 0 max=0.35 payment debt
  all @cut-off, @business-call
rule cut-off.brand-call 0.55 payment debt
  all @cut-off, @callback, @organisation

rule payment-failed.link 0 max=0.5 payment accountProblem
  all @payment-failed, @business-link
rule payment-failed.suspect-link 0 max=0.5 payment accountProblem
  all @payment-failed, @suspect-link
rule payment-failed.brand-link 0.24 payment accountProblem
  all @payment-failed, @open-link, @organisation
rule payment-failed.call 0 max=0.35 payment accountProblem
  all @payment-failed, @business-call
rule payment-failed.brand-call 0 payment accountProblem
  all @payment-failed, @callback, @organisation

rule update-card.link 0 max=0.5 payment asksDetails
  all @update-card, @business-link
rule update-card.suspect-link 0 max=0.5 payment asksDetails
  all @update-card, @suspect-link
rule update-card.brand-link 0.5 payment asksDetails
  all @update-card, @open-link, @organisation
rule update-card.call 0.2 max=0.35 payment asksDetails
  all @update-card, @business-call

rule pay-demand.suspect-link 0 max=0.5 payment debt
  all @pay-demand, @suspect-link
rule pay-demand.call 0 max=0.35 payment debt
  all @pay-demand, @business-call
rule pay-demand.brand-call 0 payment debt
  all @pay-demand, @callback, @organisation

rule auto-renewed.suspect-link 0 max=0.5 payment unknownCharge
  all @auto-renewed, @suspect-link
rule auto-renewed.call 0.35 max=0.35 payment unknownCharge
  all @auto-renewed, @business-call
rule auto-renewed.brand-call 0.45 payment unknownCharge
  all @auto-renewed, @callback, @organisation

rule dear-item.suspect-link 0.15 max=0.5 payment wording
  all @dear-item, @suspect-link
rule dear-item.call 0.13 max=0.35 payment wording
  all @dear-item, @business-call

rule refund-line.suspect-link 0.2 max=0.2 payment wording
  all @refund-line, @suspect-link
rule refund-line.call 0.2 max=0.2 payment wording
  all @refund-line, @business-call

rule warranty.link 0.16 payment debt
  all @warranty, @business-link
rule warranty.call 0.43 payment debt
  all @warranty, @business-call

rule money.suspect-link 0 max=0.2 payment wording
  all @money, @suspect-link
rule money.brand-call 0 payment wording
  all @money, @callback, @organisation
