# Junk needs a lure and an untrusted way to act on it. These are the ways.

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
