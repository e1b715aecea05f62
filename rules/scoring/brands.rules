# When a text names an organisation. The names come from rules/organisations/.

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
  !@mention (@carrier-name | @utility-name) | <start> ..1 (@carrier-weak-name | @utility-weak-name)
