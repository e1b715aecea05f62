# The two exceptions. Both lapse once the text poses as a firm, so neither is a password.

# Hiding a threat to someone's life would be a verdict on it. A real one may demand money, name
# a bank or link anywhere.
when life-at-stake
  all @threat-to-life
  none @posing

# "Urgent: your surgery moved, call…" has a callback and an urgency word, and must get through.
when about-care
  all @care
  none @posing, @fee-demand

# A pharmacy cannot always deliver either.
when about-care
  all @medical-supply
  none @account-lure, @official-lure, @offer-lure, @payment-failed, @parcel-fee, @money, @asks-secret

# A lure's words alone are not enough: a nurse too writes "blocked", "infected" and "abnormal".
when posing
  all @account-lure | @delivery-lure | @not-you | @asks-secret | @refund-line, @business-word | @organisation | @money
when posing
  all @parcel-notice | @lock-threat | @owed | @eligible, @organisation | @claim | confirm*, @odd-host | <unrelated-domain>
when posing
  all @organisation | @bank-word, @cancel-charge | @claim | @gift | @won | @parcel-notice | @arrest-threat, @money | @account | @gift | @official-title | @helpdesk
when posing
  all @organisation, <name-in-host> | <weak-name-in-host> | <near-name> | <fake-ending>
when posing
  all @gift | @won | @benefit-offer, @claim | @congratulations | @advance-fee
when posing
  all @cut-off, @owed | @pay-demand
when posing
  all @relative, @phone-lost, @new-number | @asks-money

list posing
  @toll-owed | @fine-owed | @papers-at-risk | @benefit-offer | @offer-lure | @payment-failed | @update-card
  @auto-renewed | @device-infected | @warranty | @reopen-trick | @message-waiting | @gossip

when fee-demand
  all @money, @owed | @charged | @pay-demand | @asks-money | @advance-fee | @arrest-threat | @penalty-threat | @secrecy

when fee-demand
  all @arrest-threat | @penalty-threat | @lock-threat | @cut-off | @secrecy, @business-word | @organisation | @official-title | @legal-word | @money
when fee-demand
  all @organisation, @charged | @eligible | @helpdesk | @owed, @money | @business-word

list fee-demand
  @odd-payment | (pay | pagar | depositar | deposit) @money
