# Pressure and stock wording, whatever the subject: each lure, with each way to act on it.

rule urgent.suspect-link 0 max=0.5 urgency
  all @urgent, @suspect-link

rule hurry.suspect-link 0.2 max=0.2 urgency
  all @hurry, @suspect-link
rule hurry.call 0.2 max=0.2 urgency
  all @hurry, @business-call

rule within-the-hour.suspect-link 0.37 max=0.5 urgency
  all @within-the-hour, @suspect-link
rule within-the-hour.call 0.35 max=0.35 urgency
  all @within-the-hour, @business-call

rule alarm-heading.suspect-link 0 max=0.2 wording
  all @alarm-heading, @suspect-link
rule alarm-heading.call 0 max=0.2 wording
  all @alarm-heading, @business-call

rule stock-greeting.link 0.5 max=0.5 wording
  all @stock-greeting, @business-link
rule stock-greeting.suspect-link 0.2 max=0.2 wording
  all @stock-greeting, @suspect-link
rule stock-greeting.call 0 max=0.2 wording
  all @stock-greeting, @business-call

rule follow-link.suspect-link 0.2 max=0.2 wording
  all @follow-link, @suspect-link

rule helpdesk.call 0 max=0.2 wording
  all @helpdesk, @business-call

rule asks-secret.link 0.56 asksDetails
  all @asks-secret, @business-link
rule asks-secret.call 0.83 asksDetails
  all @asks-secret, @business-call
rule asks-secret.reply 0.86 asksDetails
  all @asks-secret, @open-reply

rule odd-payment.link 0.32 payment debt
  all @odd-payment, @business-link
rule odd-payment.call 1 payment debt
  all @odd-payment, @business-call
rule odd-payment.reply 1 payment debt
  all @odd-payment, @open-reply

rule secrecy.call 0.35 max=0.35 urgency
  all @secrecy, @business-call
rule secrecy.reply 0.5 max=0.5 urgency
  all @secrecy, @open-reply

rule in-trouble.call 0.35 max=0.35 newNumber
  all @in-trouble, @business-call
