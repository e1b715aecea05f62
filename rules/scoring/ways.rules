# Junk needs a lure and an untrusted way to act on it. These are the ways.

when open-link
  all <unknown-link> | @odd-host | !(@spending ..5 (at | en | from | to)) <shouted-domain>
  none @life-at-stake

list spending
  purchase | charge | transaction | txn | used | attempt* | spent | spend | made | declined | approved | card | merchant
  compra | cargo | consumo | tarjeta | transaccion | realiz*

# A neighbour too writes of prizes and locks, but not of money, accounts or firms.
list business
  @business-word | @money | @organisation | @account-locked | @claim | @helpdesk | @stock-greeting
  @arrest-threat | @asks-secret | @official-lure | @gift ..8 @dear-item | @won ..8 @dear-item
  @won ..8 (draw | giveaway | sorteo) | @bad-address | @cut-off ..8 @pay-demand | @message-waiting
  @pay-demand | @parcel-fee | @owed | @odd-payment | @advance-fee | @sure-secret | @cut-off ..8 @owed
  @points-expiring | @shut ..6 @restore-access | @strange-activity ..8 @not-you
  <toll-free-phone> | <premium-phone> | <email-sender> | <foreign-sender> | <disguised-word>

when business-link
  all @open-link, @business | @odd-host | @throwaway-link

when business-call
  all @callback, @business

# Anything but a plain domain that the text itself names, as a small firm's text does.
when suspect-link
  all <shortener> | <unrelated-domain> | <cheap-ending> | <rare-ending> | <weak-name-in-host> | <bait-in-domain> | <hyphen-in-domain>
  all @open-link, @business | @throwaway-link

list suspect-link
  @odd-link

when throwaway-link
  all <code-path> | <random-domain> | <digits-in-domain> | <plain-http>, <unrelated-domain>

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
  @spelt-digit ..1 @spelt-digit ..1 @spelt-digit ..1 @spelt-digit ..1 @spelt-digit ..1 @spelt-digit ..1 @spelt-digit

when callback
  all @callback-number
  none @life-at-stake, @about-care

when open-reply
  all @asks-answer | @text-me | <email>, @business | @chat-app
  none @life-at-stake

list suspect-way
  @suspect-link | @business-call

list any-way
  @business-link | @business-call

when open-plea
  all @relative
  none @life-at-stake
