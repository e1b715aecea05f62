# Prizes, points, refunds, loans, jobs and investments: each lure, with each way to act on it.

rule won.link 0.45 max=0.5 prize
  all @won, @business-link
rule won.suspect-link 0.44 max=0.5 prize
  all @won, @suspect-link
rule won.call 0.35 max=0.35 prize
  all @won, @business-call
rule won.reply 0.5 max=0.5 prize
  all @won, @open-reply

rule congratulations.suspect-link 0.21 max=0.5 prize
  all @congratulations, @suspect-link
rule congratulations.call 0 max=0.35 prize
  all @congratulations, @business-call

rule gift.suspect-link 0 max=0.5 prize
  all @gift, @suspect-link
rule gift.brand-link 0 prize
  all @gift, @open-link, @organisation
rule gift.call 0 max=0.35 prize
  all @gift, @business-call

rule claim.link 0 max=0.5 prize
  all @claim, @business-link
rule claim.suspect-link 0 max=0.5 prize
  all @claim, @suspect-link
rule claim.brand-link 0.07 prize
  all @claim, @open-link, @organisation
rule claim.call 0 max=0.35 prize
  all @claim, @business-call

rule points-expiring.link 0 max=0.5 prize
  all @points-expiring, @business-link
rule points-expiring.suspect-link 0 max=0.5 prize
  all @points-expiring, @suspect-link
rule points-expiring.call 0.15 max=0.35 prize
  all @points-expiring, @business-call

rule thanks-for-paying.link 0.33 max=0.5 prize
  all @thanks-for-paying, @business-link
rule thanks-for-paying.suspect-link 0.33 max=0.5 prize
  all @thanks-for-paying, @suspect-link

rule money-waiting.link 0 max=0.5 payment prize
  all @money-waiting, @business-link
rule money-waiting.suspect-link 0.15 max=0.5 payment prize
  all @money-waiting, @suspect-link
rule money-waiting.call 0 max=0.35 payment prize
  all @money-waiting, @business-call
rule money-waiting.reply 0.5 max=0.5 payment prize
  all @money-waiting, @open-reply

rule loan-offer.link 0 max=0.5 payment prize
  all @loan-offer, @business-link
rule loan-offer.suspect-link 0.11 max=0.5 payment prize
  all @loan-offer, @suspect-link
rule loan-offer.call 0.06 max=0.35 payment prize
  all @loan-offer, @business-call
rule loan-offer.reply 0.5 max=0.5 payment prize
  all @loan-offer, @open-reply

rule advance-fee.link 0.5 max=0.5 payment debt
  all @advance-fee, @business-link
rule advance-fee.call 0.35 max=0.35 payment debt
  all @advance-fee, @business-call
rule advance-fee.reply 0.5 max=0.5 payment debt
  all @advance-fee, @open-reply

rule job-offer.link 0.44 max=0.5 easyMoney
  all @job-offer, @business-link
rule job-offer.suspect-link 0.44 max=0.5 easyMoney
  all @job-offer, @suspect-link
rule job-offer.call 0.35 max=0.35 easyMoney
  all @job-offer, @business-call
rule job-offer.reply 0.5 max=0.5 easyMoney
  all @job-offer, @open-reply

rule easy-pay.link 0 max=0.5 easyMoney
  all @easy-pay, @business-link
rule easy-pay.suspect-link 0.22 max=0.5 easyMoney
  all @easy-pay, @suspect-link
rule easy-pay.call 0.1 max=0.35 easyMoney
  all @easy-pay, @business-call
rule easy-pay.reply 0.5 max=0.5 easyMoney
  all @easy-pay, @open-reply

rule investment.link 0.46 max=0.5 easyMoney
  all @investment, @business-link
rule investment.suspect-link 0.46 max=0.5 easyMoney
  all @investment, @suspect-link
rule investment.call 0.35 max=0.35 easyMoney
  all @investment, @business-call
rule investment.reply 0.5 max=0.5 easyMoney
  all @investment, @open-reply

rule inheritance.link 0.15 prize
  all @inheritance, @business-link
rule inheritance.call 0.38 prize
  all @inheritance, @business-call
rule inheritance.reply 0.64 prize
  all @inheritance, @open-reply

rule message-waiting.link 0.39 max=0.5 wording
  all @message-waiting, @business-link
rule message-waiting.suspect-link 0.2 max=0.2 wording
  all @message-waiting, @suspect-link
rule message-waiting.call 0.03 max=0.2 wording
  all @message-waiting, @business-call

rule chat-app.suspect-link 0 max=0.2 wording
  all @chat-app, @suspect-link
rule chat-app.call 0.2 max=0.2 wording
  all @chat-app, @business-call
