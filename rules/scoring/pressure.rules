# Pressure and stock wording, whatever the subject: each lure, with each way to act on it.

rule urgent.link 0.37 max=0.5 urgency
  all @urgent, @open-link
rule urgent.suspect-link 0.04 max=0.5 urgency
  all @urgent, @suspect-link

rule hurry.suspect-link 0.2 max=0.5 urgency
  all @hurry, @suspect-link
rule hurry.call 0.23 max=0.35 urgency
  all @hurry, @callback

rule within-the-hour.suspect-link 0.28 max=0.5 urgency
  all @within-the-hour, @suspect-link
rule within-the-hour.call 0.31 max=0.35 urgency
  all @within-the-hour, @callback

rule alarm-heading.suspect-link 0.4 max=0.5 wording
  all @alarm-heading, @suspect-link
rule alarm-heading.call 0 max=0.35 wording
  all @alarm-heading, @callback

rule stock-greeting.link 0.37 max=0.5 wording
  all @stock-greeting, @open-link
rule stock-greeting.suspect-link 0.14 max=0.5 wording
  all @stock-greeting, @suspect-link
rule stock-greeting.call 0 max=0.35 wording
  all @stock-greeting, @callback

rule follow-link.link 0.24 max=0.5 wording
  all @follow-link, @open-link
rule follow-link.suspect-link 0.13 max=0.5 wording
  all @follow-link, @suspect-link

rule helpdesk.call 0 max=0.35 wording
  all @helpdesk, @callback

rule asks-secret.link 0.5 asksDetails
  all @asks-secret, @open-link
rule asks-secret.call 0.57 asksDetails
  all @asks-secret, @callback
rule asks-secret.reply 0.77 asksDetails
  all @asks-secret, @open-reply

rule odd-payment.link 0.34 payment debt
  all @odd-payment, @open-link
rule odd-payment.call 0.68 payment debt
  all @odd-payment, @callback
rule odd-payment.reply 1 payment debt
  all @odd-payment, @open-reply

rule secrecy.call 0.35 max=0.35 urgency
  all @secrecy, @callback
rule secrecy.reply 0.5 max=0.5 urgency
  all @secrecy, @open-reply

rule in-trouble.call 0.28 max=0.35 newNumber
  all @in-trouble, @callback
