# Scams with no link or number: they need an answer.

# iOS turns off the links of an unknown sender until it gets a reply.
rule reopen-trick 0.91 min=0.6 asksReply
  all @reopen-trick
  none @life-at-stake
rule reopen-trick.lure 0.91 min=0.4 asksReply
  all @posing-lure, @reopen-trick

# "Mum, this is my new number". A relative with a new number who asks for nothing gets through.
rule relative.new-phone 0.3 min=0.3 max=0.6 newNumber
  all @phone-lost | @new-number, @open-plea
rule relative.lost-phone-text-me 0.31 min=0.3 newNumber
  all @phone-lost, @text-me | @chat-app | @new-number | @callback, @open-plea
rule relative.lost-phone-new-number 0.58 min=0.4 newNumber
  all @phone-lost, @new-number, @text-me | @chat-app, @open-plea
rule relative.new-phone-money 0.7 min=0.7 payment newNumber
  all @asks-money, @phone-lost | @new-number, @open-plea
rule relative.new-phone-favour 0.58 min=0.4 newNumber
  all @asks-favour | @urgent, @phone-lost | @new-number, @open-plea
rule relative.new-phone-chat 0.4 min=0.4 newNumber
  all @chat-app | <chat-link>, @phone-lost | @new-number, @open-plea
rule relative.money 0.51 max=0.6 payment newNumber
  all @asks-money, @open-plea
rule relative.trouble-money 0.48 payment newNumber
  all @in-trouble, @asks-money, @open-plea
rule relative.secrecy 0.34 urgency
  all @secrecy, @asks-money | @in-trouble, @open-plea
rule stranger.new-phone-money 0.93 payment newNumber
  all @asks-money, @phone-lost | @new-number
  none @life-at-stake
rule stranger.gift-card-favour 0.72 payment debt
  all @odd-payment, @asks-favour | @in-trouble | @secrecy
  none @life-at-stake

rule secret.lure 0.6 max=0.6 asksDetails
  all @asks-secret, @posing-lure | @cancel-charge | @organisation
  none @life-at-stake
rule job.easy-pay 0.43 easyMoney
  all @easy-pay, @job-offer, @any-way | @open-reply | @chat-app
rule offer.chat-app 0.74 easyMoney
  all @job-offer | @easy-pay | @investment, @chat-app | <chat-link>
  none @life-at-stake
rule job.from-stranger 0.81 easyMoney
  all @job-offer, @easy-pay
  none @life-at-stake
rule investment.sure-gain 0.77 easyMoney
  all @investment, @easy-pay | @dear-item | @money, @open-reply
rule offer.advance-fee 0.59 payment debt
  all @advance-fee, @offer-lure | @won
  none @life-at-stake
rule inheritance.money 0.64 prize
  all @inheritance, @money, @open-reply
rule debt.threat-by-reply 0.78 payment debt
  all @penalty-threat | @within-the-hour, @official-lure | @cut-off, @open-reply
rule prize.email 0.48 prize
  all @won | @inheritance, <email>
rule prize.claim-by-reply 0.88 prize
  all @won, @claim | @money, @open-reply
rule relative.trouble-plea 0.3 newNumber
  all @in-trouble | @asks-favour, @odd-payment | @secrecy | @text-me | @callback, @open-plea
rule relative.new-number-text-me 0.77 newNumber
  all @new-number, @text-me | @chat-app, @open-plea
rule relative.forget-old-number 0.46 newNumber
  all (delete | borra* | elimina*) ..3 (old | viejo | antiguo | anterior), @open-plea
rule relative.secret 0 asksDetails
  all @asks-secret, @open-plea
rule relative.trouble-secrecy 0.73 urgency
  all @in-trouble, @asks-favour | @secrecy | @asks-money, @open-plea
rule sure-secret.reply 0.82 min=0.4 asksDetails
  all @asks-secret, @sure-secret, @open-reply
