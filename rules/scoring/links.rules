# What a link's spelling gives away.

rule link.listed 1.0 fixed urlDomain listedDomain
  all <listed-link>

rule link.unknown 0.05 min=0.05 urlDomain unknownLink
  all @open-link
rule link.suspect 0 urlDomain unknownLink
  all @suspect-link
rule link.odd 0 urlDomain oddLink
  all @odd-link

# Posing as an organisation
rule link.name-in-host 0.47 min=0.4 urlDomain imitatedName
  all <name-in-host>, @open-link
rule link.name-in-host.with-lure 0.22 min=0.2 urlDomain imitatedName
  all <name-in-host>, @suspect-link, @lure
rule link.weak-name-in-host 0.55 urlDomain imitatedName
  all <weak-name-in-host>, @open-link
rule link.weak-name-in-host.with-lure 0 urlDomain imitatedName
  all <weak-name-in-host>, @suspect-link, @lure
rule link.name-as-domain 0 urlDomain imitatedName
  all <name-as-domain>, @open-link
rule link.name-as-domain.with-lure 0 urlDomain imitatedName
  all <name-as-domain>, @suspect-link, @lure
rule link.near-name 0.2 min=0.2 urlDomain imitatedName
  all <near-name>, @open-link
rule link.near-name.with-lure 0.25 min=0.25 urlDomain imitatedName
  all <near-name>, @suspect-link, @lure
rule link.fake-ending 0.4 min=0.4 urlDomain imitatedName
  all <fake-ending>, @open-link
rule link.fake-ending.with-lure 0.2 min=0.2 urlDomain imitatedName
  all <fake-ending>, @suspect-link, @lure
rule link.user-info 0.6 min=0.6 urlDomain imitatedName
  all <user-info>, @open-link
rule link.user-info.with-lure 0.26 urlDomain imitatedName
  all <user-info>, @suspect-link, @lure
rule link.name-in-path 0.83 urlDomain imitatedName
  all <name-in-path>, @open-link
rule link.name-in-path.with-lure 0.39 urlDomain imitatedName
  all <name-in-path>, @suspect-link, @lure

# Hiding who is behind it
rule link.shortener 0 urlDomain hiddenLink
  all <shortener>, @open-link
rule link.shortener.with-lure 0.36 urlDomain hiddenLink
  all <shortener>, @suspect-link, @lure
rule link.shared-host 0.07 urlDomain hiddenLink
  all <shared-host>, @open-link
rule link.shared-host.with-lure 0.73 min=0.2 urlDomain hiddenLink
  all <shared-host>, @suspect-link, @lure
rule link.chat-link 0 urlDomain hiddenLink
  all <chat-link>, @open-link
rule link.chat-link.with-lure 0.12 urlDomain hiddenLink
  all <chat-link>, @suspect-link, @lure
rule link.ip-address 0.5 min=0.5 urlDomain hiddenLink
  all <ip-address>, @open-link
rule link.ip-address.with-lure 0.18 urlDomain hiddenLink
  all <ip-address>, @suspect-link, @lure

# Hiding from filters
rule link.disguised-host 0.4 min=0.4 urlDomain disguise
  all <disguised-host>, @open-link
rule link.disguised-host.with-lure 0.2 min=0.2 urlDomain disguise
  all <disguised-host>, @suspect-link, @lure

# Made up, or bought to be thrown away
rule link.risky-ending 0.67 min=0.35 urlDomain oddLink
  all <risky-ending>, @open-link
rule link.risky-ending.with-lure 0.25 min=0.25 urlDomain oddLink
  all <risky-ending>, @suspect-link, @lure
rule link.bait-in-domain 0.24 urlDomain oddLink
  all <bait-in-domain>, @open-link
rule link.bait-in-domain.with-lure 0.1 min=0.1 urlDomain oddLink
  all <bait-in-domain>, @suspect-link, @lure
rule link.baits-in-host 0.48 urlDomain oddLink
  all <baits-in-host>, @open-link
rule link.baits-in-host.with-lure 0.22 urlDomain oddLink
  all <baits-in-host>, @suspect-link, @lure
rule link.hyphens-in-host 0.52 urlDomain oddLink
  all <hyphens-in-host>, @open-link
rule link.hyphens-in-host.with-lure 0.23 urlDomain oddLink
  all <hyphens-in-host>, @suspect-link, @lure
rule link.file-path 0.73 urlDomain oddLink
  all <file-path>, @open-link
rule link.file-path.with-lure 0.2 urlDomain oddLink
  all <file-path>, @suspect-link, @lure
rule link.bare-query 1 urlDomain oddLink
  all <bare-query>, @open-link
rule link.bare-query.with-lure 0.32 urlDomain oddLink
  all <bare-query>, @suspect-link, @lure

# Slight traits, which real links have too
rule link.cheap-ending.with-lure 0.1 min=0.1 urlDomain unknownLink
  all <cheap-ending>, @suspect-link, @lure
rule link.rare-ending.with-lure 0 urlDomain unknownLink
  all <rare-ending>, @suspect-link, @lure
rule link.dot-com.with-lure 0.18 urlDomain unknownLink
  all <dot-com>, @suspect-link, @lure
rule link.no-www.with-lure 0 urlDomain unknownLink
  all <no-www>, @suspect-link, @lure
rule link.bait-in-subdomain.with-lure 0 urlDomain unknownLink
  all <bait-in-subdomain>, @suspect-link, @lure
rule link.bait-in-path.with-lure 0 urlDomain unknownLink
  all <bait-in-path>, @suspect-link, @lure
rule link.digits-in-domain.with-lure 0.24 urlDomain unknownLink
  all <digits-in-domain>, @suspect-link, @lure
rule link.hyphen-in-domain.with-lure 0.16 urlDomain unknownLink
  all <hyphen-in-domain>, @suspect-link, @lure
rule link.short-domain.with-lure 0 urlDomain unknownLink
  all <short-domain>, @suspect-link, @lure
rule link.subdomain.with-lure 0 urlDomain unknownLink
  all <subdomain>, @suspect-link, @lure
rule link.plain-http.with-lure 0.25 max=0.25 urlDomain unknownLink
  all <plain-http>, @suspect-link, @lure
rule link.code-path.with-lure 0 urlDomain unknownLink
  all <code-path>, @suspect-link, @lure
rule link.lone-code-path.with-lure 0 urlDomain unknownLink
  all <lone-code-path>, @suspect-link, @lure
rule link.tiny-path.with-lure 0 urlDomain unknownLink
  all <tiny-path>, @suspect-link, @lure
rule link.unrelated-domain.with-lure 0 urlDomain unknownLink
  all <unrelated-domain>, @suspect-link, @lure

# Traits that say more together
rule link.cheap-with-hyphen 0.28 urlDomain oddLink
  all <hyphen-in-domain>, <cheap-ending> | <risky-ending> | <rare-ending>, @suspect-link
rule link.hyphen-in-business 0.31 urlDomain unknownLink
  all <hyphen-in-domain>, @suspect-link
rule link.digits-and-unrelated 0.31 urlDomain oddLink
  all <digits-in-domain>, <unrelated-domain>, @open-link, @business
rule link.tiny-path-and-unrelated 0.19 urlDomain oddLink
  all <tiny-path>, <unrelated-domain>, @open-link, @business
rule link.shared-host-in-business 0.61 urlDomain hiddenLink
  all <shared-host>, <subdomain> | <hyphen-in-domain> | <bait-in-domain>, @open-link, @business
rule link.throwaway-with-code 0.52 urlDomain oddLink
  all <lone-code-path>, <unrelated-domain>, <no-www>, @open-link
  none <short-domain>, <subdomain>
rule link.random-domain 0.5 min=0.2 urlDomain oddLink
  all <random-domain>, <unrelated-domain>, @open-link
rule link.cheap-and-unrelated 0.22 urlDomain oddLink
  all <cheap-ending>, <unrelated-domain>, @open-link, @lure
rule link.risky-and-unrelated 0.35 urlDomain oddLink
  all <risky-ending>, <unrelated-domain>, @open-link
rule link.bait-with-hyphen 0.09 urlDomain oddLink
  all <bait-in-domain>, <hyphen-in-domain>, @open-link
rule link.name-with-bait 0.52 urlDomain imitatedName
  all <name-in-host> | <weak-name-in-host> | <near-name>, <bait-in-domain> | <bait-in-subdomain>, @open-link

# Names an organisation, and links somewhere that is not its own
rule bank-brand.link 0 urlDomain bank foreignLink
  all @bank-brand, @suspect-link, @lure
rule bank-brand.odd-link 0 urlDomain bank foreignLink
  all @bank-brand, @odd-link
rule shop-brand.link 0.1 urlDomain foreignLink
  all @shop-brand, @suspect-link, @lure
rule shop-brand.odd-link 0.13 urlDomain foreignLink
  all @shop-brand, @odd-link
rule courier-brand.link 0.31 urlDomain delivery foreignLink
  all @courier-brand, @suspect-link, @lure
rule courier-brand.odd-link 0.3 urlDomain delivery foreignLink
  all @courier-brand, @odd-link
rule official-brand.link 0.6 urlDomain payment foreignLink
  all @official-brand, @suspect-link, @lure
rule official-brand.odd-link 0.55 urlDomain payment foreignLink
  all @official-brand, @odd-link
rule service-brand.link 0 urlDomain payment foreignLink
  all @service-brand, @suspect-link, @lure
rule service-brand.odd-link 0.33 urlDomain payment foreignLink
  all @service-brand, @odd-link

# Families of lures share weight, so that a rare wording is not left too light
rule strong-lure.link 0 wording
  all @strong-lure, @business-link
rule strong-lure.suspect-link 0 wording
  all @strong-lure, @suspect-link
rule strong-lure.odd-link 0.4 wording
  all @strong-lure, @odd-link
rule account-lure.link 0 bank accountProblem
  all @account-lure, @business-link
rule account-lure.suspect-link 0 bank accountProblem
  all @account-lure, @suspect-link
rule account-lure.odd-link 0.48 bank accountProblem
  all @account-lure, @odd-link
rule delivery-lure.link 0 delivery deliveryProblem
  all @delivery-lure, @business-link
rule delivery-lure.suspect-link 0.07 delivery deliveryProblem
  all @delivery-lure, @suspect-link
rule delivery-lure.odd-link 0 delivery deliveryProblem
  all @delivery-lure, @odd-link
rule official-lure.link 0 payment authority
  all @official-lure, @business-link
rule official-lure.suspect-link 0.15 payment authority
  all @official-lure, @suspect-link
rule official-lure.odd-link 0.19 payment authority
  all @official-lure, @odd-link
rule offer-lure.link 0 prize
  all @offer-lure, @business-link
rule offer-lure.suspect-link 0.08 prize
  all @offer-lure, @suspect-link
rule offer-lure.odd-link 0.22 prize
  all @offer-lure, @odd-link
rule bank-brand.suspect-link 0.25 min=0.25 urlDomain bank foreignLink
  all @bank-brand, @suspect-link
rule bank-charge.link 0.42 bank unknownCharge
  all @charged | @withdrawal-word, @bank-brand, @suspect-link
rule courier-brand.unrelated-link 0.62 urlDomain delivery foreignLink
  all @courier-brand, <unrelated-domain>, @open-link
rule brand.namesake-link 0 urlDomain imitatedName
  all @bank-brand | @courier-brand | @official-brand, @open-link, @lure
  none <unrelated-domain>, <shortener>, <chat-link>, <name-as-domain>
rule charge-to-dispute.link 0.3 min=0.3 bank unknownCharge
  all @not-you | @cancel-charge, @charged | @new-device, @suspect-link
rule locked-and-restore.link 1 min=0.3 bank accountProblem
  all @account-locked | @strange-activity, @restore-access | @verify-details | @sign-in | @follow-link, @open-link
rule parcel-from-nowhere.link 0.05 delivery deliveryProblem
  all @parcel-notice, <unrelated-domain>, @open-link
  none <short-domain>, <subdomain>
rule parcel-problem-from-nowhere.link 0 delivery deliveryProblem
  all @delivery-lure, <unrelated-domain>, @open-link
rule refund-to-claim.link 0.73 payment prize
  all @money-waiting | @benefit-offer, @claim | @eligible | @sign-in | @verify-details | @official-brand, @open-link
rule bank-sign-in.link 0 bank asksDetails
  all @account-lure | @not-you, @bank-word | @bank-brand, @open-link
rule parcel-with-code.link 0.81 delivery deliveryProblem
  all @parcel-notice | parcel | package | paquete | envio, <unrelated-domain>, <code-path> | <plain-http> | <tiny-path>, @open-link
  none <short-domain>
rule prize-with-code.link 0 prize
  all @gift | @won | @money-waiting, <unrelated-domain>, <code-path> | <tiny-path>, @open-link
rule strong-lure.unrelated-link 0 wording
  all @strong-lure, <unrelated-domain>, @suspect-link
rule strong-lure.shortener 0.04 wording
  all @strong-lure, <shortener>, @suspect-link
rule strong-lure.brand-link 0.26 wording
  all @strong-lure, @organisation, @suspect-link
rule lure.odd-link 0 wording
  all @lure, @odd-link

