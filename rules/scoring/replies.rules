# Scams with no link or number: they need an answer.

# iOS turns off the links of an unknown sender until it gets a reply.
rule reopen-trick 0.6 min=0.6 asksReply
  all @reopen-trick
  none @life-at-stake
rule reopen-trick.lure 0.47 min=0.4 asksReply
  all @posing-lure, @reopen-trick

# "Mum, this is my new number". A relative with a new number who asks for nothing gets through.
rule relative.new-phone 0.49 min=0.3 max=0.6 newNumber
  all @phone-lost | @new-number, @open-plea
rule relative.lost-phone-text-me 0.14 newNumber
  all @phone-lost, @text-me | @chat-app | @new-number | @callback-number, @open-plea
rule relative.new-phone-money 0.7 min=0.7 payment newNumber
  all @asks-money, @phone-lost | @new-number, @open-plea
rule relative.new-phone-favour 0.49 newNumber
  all @asks-favour | @urgent, @phone-lost | @new-number, @open-plea
rule relative.new-phone-chat 0.24 newNumber
  all @chat-app | <chat-link>, @phone-lost | @new-number, @open-plea
rule relative.money 0.58 max=0.6 payment newNumber
  all @asks-money, @open-plea
rule relative.trouble-money 0.58 payment newNumber
  all @in-trouble, @asks-money, @open-plea
rule relative.secrecy 0.52 urgency
  all @secrecy, @asks-money | @in-trouble, @open-plea
rule stranger.new-phone-money 0.16 payment newNumber
  all @asks-money, @phone-lost | @new-number
  none @life-at-stake
rule stranger.gift-card-favour 0.5 payment debt
  all @odd-payment, @asks-favour | @in-trouble | @secrecy
  none @life-at-stake

rule secret.lure 0.75 asksDetails
  all @asks-secret, @posing-lure | @cancel-charge | @organisation, @open-reply
rule job.easy-pay 0.49 easyMoney
  all @easy-pay, @job-offer, @any-way | @open-reply | @chat-app
rule offer.chat-app 0.36 easyMoney
  all @job-offer | @easy-pay | @investment, @chat-app | <chat-link>
  none @life-at-stake
rule prize.email 0.21 prize
  all @won | @inheritance, <email>
rule prize.claim-by-reply 0.58 prize
  all @won, @claim | @money, @open-reply
