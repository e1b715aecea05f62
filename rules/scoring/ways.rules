# Junk needs a lure and an untrusted way to act on it. These are the ways, and the two things
# that limit them. Neither limit holds once the text poses as an organisation, so neither is a
# password.

list organisation
  @bank-brand | @shop-brand | @courier-brand | @official-brand | @service-brand

# A bank's notice names shops and wallets too: "a purchase at Walmart", "added to Apple Pay".
list mention
  at | to | by | via | through | with | en | a | por | con

# A name that is also a word (Chase, Target, Claro) needs a heading's place or a telling word.
list bank-brand
  @bank-name | <start> ..1 @bank-weak-name
  @bank-weak-name (@bank-word | @account | alert | alerts | fraud | online | mobile | security)

list shop-brand
  !@mention (@shop-name | @tech-name | @wallet-name) | <start> ..1 @shop-word
  @shop-word (@account | order | support | security | store | alert | billing)
  (cuenta | id | soporte | pedido) ..1 @shop-word

list shop-word
  @shop-weak-name | @tech-weak-name | @wallet-weak-name

list courier-brand
  @courier-name | <start> ..2 @courier-weak-name
  @courier-weak-name ..1 (@parcel | driver | courier) | @parcel ..2 @courier-weak-name

list official-brand
  @government-name | @toll-name | <start> ..1 (@government-weak-name | @toll-weak-name)

list service-brand
  @carrier-name | @utility-name | <start> ..1 (@carrier-weak-name | @utility-weak-name)

# What phishing for a sign-in says.
list account-lure
  @account-locked | @strange-activity | @verify-details | @restore-access | @new-device | @new-security

list delivery-lure
  @parcel-stuck | @parcel-fee | @bad-address | @rebook

list official-lure
  @toll-owed | @fine-owed | @papers-at-risk | @benefit-offer | @health-bait

list offer-lure
  @points-expiring | @money-waiting | @loan-offer | @job-offer | @investment | @thanks-for-paying
  @inheritance | @gift ..8 @claim | @claim ..4 @gift | @won ..8 (@gift | @claim | @money | @dear-item)

# The lures of a fake organisation. No real threat or alarm holds one.
list posing-lure
  @account-lure | @delivery-lure | @official-lure | @offer-lure | @payment-failed | @update-card
  @auto-renewed | @reopen-trick | @device-infected | @warranty

list strong-lure
  @posing-lure | @not-you | @lock-threat | @won | @arrest-threat | @advance-fee | @easy-pay

# Any problem, debt or prize at all. Without one, the slight traits of a link count for nothing.
list lure
  @strong-lure | @cancel-charge | @parcel-notice | @owed | @penalty-threat | @cut-off | @pay-demand
  @gift | @claim | @eligible | @congratulations | @refund-line | @message-waiting | @asks-secret
  @odd-payment | @stock-greeting | @urgent | @gossip

# Hiding a threat to someone's life would be a verdict on it. A real one may demand money, name
# a bank or link anywhere; what it never does is pose as a firm, or as the relative herself.
when life-at-stake
  all @threat-to-life
  none @posing

list posing
  @posing-lure | @easy-pay | @asks-secret | @refund-line | @message-waiting

when posing
  all @organisation | @bank-word, @not-you | @cancel-charge | @lock-threat | @claim | @gift | @won | @eligible | @sign-in | @parcel-notice | @arrest-threat | @stock-greeting
when posing
  all @organisation, <name-in-host> | <weak-name-in-host> | <near-name> | <fake-ending>
when posing
  all @not-you, @charged | @cancel-charge | @account
when posing
  all @gift | @won | @benefit-offer | @parcel-notice, @claim | @congratulations | @eligible | @advance-fee
when posing
  all @cut-off, @owed | @pay-demand
when posing
  all @relative, @phone-lost | @new-number

# "Urgent: your surgery moved, call…" has a callback and an urgency word, and must get through.
when about-care
  all @care
  none @strong-lure, @owed, @charged, @pay-demand, @penalty-threat, @odd-payment, @asks-secret
  none (pay | pagar | depositar | deposit) @money, @asks-money, @cut-off ..8 @within-the-hour, @cancel-charge, @secrecy, @claim

# A pharmacy cannot always deliver either.
when about-care
  all @medical-supply
  none @account-lure, @official-lure, @offer-lure, @payment-failed, @parcel-fee, @money, @asks-secret

when open-link
  all <unknown-link> | @odd-host | !(@spending ..5 (at | en | from | to)) <shouted-domain>
  none @life-at-stake

list spending
  purchase | charge | transaction | txn | used | attempt* | spent | spend | made | declined | approved | card | merchant
  compra | cargo | consumo | tarjeta | transaccion | realiz*

# Anything but a plain domain that the text itself names, as a small firm's text does.
when suspect-link
  all @odd-host | <shortener> | <unrelated-domain> | <cheap-ending> | <rare-ending> | <weak-name-in-host> | <bait-in-domain>, @open-link

when odd-link
  all @odd-host, @open-link

list odd-host
  <ip-address> | <user-info> | <disguised-host> | <shared-host> | <chat-link> | <risky-ending> | <fake-ending>
  <name-in-host> | <near-name> | <baits-in-host> | <hyphens-in-host>

list reference
  @reference-word | @reference-word (number | no | numero | num | nro | is | es | de)

list callback-number
  !@reference <phone>
  @call-word ..8 (!(@reference-word (number | no | numero | num | nro)) <phone>)
  (at | on | al | en el | @not-you) <possible-phone> | !@reference <premium-phone>
  @call-word ..6 (!@reference <possible-phone>)
  @spelt-digit @spelt-digit @spelt-digit @spelt-digit @spelt-digit @spelt-digit @spelt-digit

when callback
  all @callback-number
  none @life-at-stake, @about-care

when open-reply
  all @asks-answer | @text-me | <email>
  none @life-at-stake

list suspect-way
  @suspect-link | @callback

list any-way
  @open-link | @callback

when open-plea
  all @relative
  none @life-at-stake

# A real bank says which card it means ("card ending 2291 is blocked"). A scam cannot.
list some-account-locked
  (account | card | cuenta | tarjeta) ..4 (!(<digits> | ending | terminada | terminacion) ..4 @locked)
