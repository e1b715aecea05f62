# Junk needs a lure and an untrusted way to act on it. These are the ways, and the two things
# that limit them. Neither limit holds once the text poses as an organisation, so neither is a
# password.

list organisation
  @bank-brand | @shop-brand | @courier-brand | @official-brand | @service-brand

# A name that is also a word (Chase, Target, Claro) counts as a heading or beside a telling word.
list bank-brand
  @bank-name | <start> ..1 @bank-weak-name | @bank-weak-name (@bank-word | @account | alert | alerts | fraud | online | mobile | security)

list shop-brand
  @shop-name | @tech-name | @wallet-name | <start> ..1 @shop-word | @shop-word (@account | order | support | security | store | alert | billing)
  (cuenta | id | soporte | pedido) ..1 @shop-word

list shop-word
  @shop-weak-name | @tech-weak-name | @wallet-weak-name

list courier-brand
  @courier-name | <start> ..2 @courier-weak-name | @courier-weak-name (@parcel | driver | courier) | @parcel ..2 @courier-weak-name

list official-brand
  @government-name | @toll-name | <start> ..1 (@government-weak-name | @toll-weak-name)

list service-brand
  @carrier-name | @utility-name | <start> ..1 (@carrier-weak-name | @utility-weak-name)

# The lures of a fake organisation. No real threat or alarm holds one.
list posing-lure
  @account-locked | @strange-activity | @not-you | @verify-details | @restore-access | @payment-failed | @update-card
  @auto-renewed | @parcel-stuck | @parcel-fee | @bad-address | @toll-owed | @fine-owed | @papers-at-risk | @benefit-offer
  @won | @points-expiring | @money-waiting | @loan-offer | @job-offer | @investment | @reopen-trick | @device-infected
  @new-device | @thanks-for-paying | @lock-threat | @inheritance | @gift ..8 @claim | @claim ..4 @gift

# Hiding a threat to someone's life would be a verdict on it.
when life-at-stake
  all @threat-to-life
  none @posing-lure, <name-in-host>, <fake-ending>

# "Urgent: your surgery moved, call…" has a callback and an urgency word, and must get through.
when about-care
  all @care
  none @posing-lure, @owed, @charged, @pay-demand, @arrest-threat, @penalty-threat, @odd-payment, @asks-secret
  none @advance-fee, @health-bait, @easy-pay, @warranty, @asks-money, @cancel-charge ..8 @refund-line

when open-link
  all <unknown-link>
  none @life-at-stake

# Anything but a plain domain that the text itself names, as a small firm's text does.
when suspect-link
  all @odd-host | <shortener> | <unrelated-domain> | <rare-ending> | <weak-name-in-host> | <name-as-domain>
  none @life-at-stake

when odd-link
  all @odd-host
  none @life-at-stake

list odd-host
  <ip-address> | <user-info> | <disguised-host> | <shared-host> | <chat-link> | <risky-ending> | <fake-ending>
  <name-in-host> | <near-name> | <baits-in-host> | <random-domain> | <hyphens-in-host>

list callback-number
  !(@reference-word | @reference-word (number | no | numero | num | nro | is | es | de)) <phone>
  @call-word ..4 <phone>
  @call-word ..4 (!(@reference-word | @reference-word (number | no | numero | num | nro | is | es | de)) <possible-phone>)
  @spelt-digit @spelt-digit @spelt-digit @spelt-digit @spelt-digit @spelt-digit @spelt-digit

when callback
  all @callback-number
  none @life-at-stake, @about-care

when open-reply
  all @asks-answer | @text-me | <email>
  none @life-at-stake

list any-way
  @open-link | @callback

when open-plea
  all @relative
  none @life-at-stake
