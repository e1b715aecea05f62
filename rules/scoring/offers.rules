# Prizes, points, refunds, loans, jobs and investments: each lure, with each way to act on it.

rule won.link 0.18 max=0.5 prize
  all @won, @open-link
rule won.suspect-link 0.36 max=0.5 prize
  all @won, @suspect-link
rule won.call 0.35 max=0.35 prize
  all @won, @callback
rule won.reply 0.5 max=0.5 prize
  all @won, @open-reply

rule congratulations.suspect-link 0.15 max=0.5 prize
  all @congratulations, @suspect-link
rule congratulations.call 0 max=0.35 prize
  all @congratulations, @callback

rule gift.suspect-link 0 max=0.5 prize
  all @gift, @suspect-link
rule gift.brand-link 0 prize
  all @gift, @open-link, @organisation
rule gift.call 0.18 max=0.35 prize
  all @gift, @callback

rule claim.link 0 max=0.5 prize
  all @claim, @open-link
rule claim.suspect-link 0 max=0.5 prize
  all @claim, @suspect-link
rule claim.brand-link 0.19 prize
  all @claim, @open-link, @organisation
rule claim.call 0 max=0.35 prize
  all @claim, @callback

rule points-expiring.link 0 max=0.5 prize
  all @points-expiring, @open-link
rule points-expiring.suspect-link 0 max=0.5 prize
  all @points-expiring, @suspect-link
rule points-expiring.call 0.15 max=0.35 prize
  all @points-expiring, @callback

rule thanks-for-paying.link 0.23 max=0.5 prize
  all @thanks-for-paying, @open-link
rule thanks-for-paying.suspect-link 0.23 max=0.5 prize
  all @thanks-for-paying, @suspect-link

rule money-waiting.link 0.06 max=0.5 payment prize
  all @money-waiting, @open-link
rule money-waiting.suspect-link 0 max=0.5 payment prize
  all @money-waiting, @suspect-link
rule money-waiting.call 0 max=0.35 payment prize
  all @money-waiting, @callback
rule money-waiting.reply 0.5 max=0.5 payment prize
  all @money-waiting, @open-reply

rule loan-offer.link 0.05 max=0.5 payment prize
  all @loan-offer, @open-link
rule loan-offer.suspect-link 0.11 max=0.5 payment prize
  all @loan-offer, @suspect-link
rule loan-offer.call 0.06 max=0.35 payment prize
  all @loan-offer, @callback
rule loan-offer.reply 0.5 max=0.5 payment prize
  all @loan-offer, @open-reply

rule advance-fee.link 0.5 max=0.5 payment debt
  all @advance-fee, @open-link
rule advance-fee.call 0.35 max=0.35 payment debt
  all @advance-fee, @callback
rule advance-fee.reply 0.5 max=0.5 payment debt
  all @advance-fee, @open-reply

rule job-offer.link 0.16 max=0.5 easyMoney
  all @job-offer, @open-link
rule job-offer.suspect-link 0.16 max=0.5 easyMoney
  all @job-offer, @suspect-link
rule job-offer.call 0.18 max=0.35 easyMoney
  all @job-offer, @callback
rule job-offer.reply 0.5 max=0.5 easyMoney
  all @job-offer, @open-reply

rule easy-pay.link 0.41 max=0.5 easyMoney
  all @easy-pay, @open-link
rule easy-pay.suspect-link 0.46 max=0.5 easyMoney
  all @easy-pay, @suspect-link
rule easy-pay.call 0.08 max=0.35 easyMoney
  all @easy-pay, @callback
rule easy-pay.reply 0.5 max=0.5 easyMoney
  all @easy-pay, @open-reply

rule investment.link 0.5 max=0.5 easyMoney
  all @investment, @open-link
rule investment.suspect-link 0.33 max=0.5 easyMoney
  all @investment, @suspect-link
rule investment.call 0.35 max=0.35 easyMoney
  all @investment, @callback
rule investment.reply 0.5 max=0.5 easyMoney
  all @investment, @open-reply

rule inheritance.link 0.15 prize
  all @inheritance, @open-link
rule inheritance.call 0.2 prize
  all @inheritance, @callback
rule inheritance.reply 0.69 prize
  all @inheritance, @open-reply

rule message-waiting.link 0.29 max=0.5 wording
  all @message-waiting, @open-link
rule message-waiting.suspect-link 0.29 max=0.5 wording
  all @message-waiting, @suspect-link
rule message-waiting.call 0.24 max=0.35 wording
  all @message-waiting, @callback

rule chat-app.suspect-link 0.07 max=0.5 wording
  all @chat-app, @suspect-link
rule chat-app.call 0.25 max=0.35 wording
  all @chat-app, @callback
