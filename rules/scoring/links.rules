# What a link's spelling gives away.

rule link.listed 1.0 fixed urlDomain listedDomain
  all <listed-link>

rule link.unknown 0.05 min=0.05 urlDomain unknownLink
  all @open-link
rule link.suspect 0 urlDomain unknownLink
  all @suspect-link
rule link.odd 0.09 urlDomain oddLink
  all @odd-link

# Posing as an organisation
rule link.name-in-host 0.3 urlDomain imitatedName
  all <name-in-host>, @open-link
rule link.weak-name-in-host 0.2 urlDomain imitatedName
  all <weak-name-in-host>, @open-link
rule link.name-as-domain 0.07 urlDomain imitatedName
  all <name-as-domain>, @open-link
rule link.near-name 0.18 urlDomain imitatedName
  all <near-name>, @open-link
rule link.fake-ending 0 urlDomain imitatedName
  all <fake-ending>, @open-link
rule link.user-info 0.35 urlDomain imitatedName
  all <user-info>, @open-link
rule link.name-in-path 0.12 urlDomain imitatedName
  all <name-in-path>, @open-link

# Hiding who is behind it
rule link.shortener 0.22 urlDomain hiddenLink
  all <shortener>, @open-link
rule link.shared-host 0.36 urlDomain hiddenLink
  all <shared-host>, @open-link
rule link.chat-link 0.13 urlDomain hiddenLink
  all <chat-link>, @open-link
rule link.ip-address 0.27 urlDomain hiddenLink
  all <ip-address>, @open-link

# Hiding from filters
rule link.disguised-host 0 urlDomain disguise
  all <disguised-host>, @open-link

# Made up, or bought to be thrown away
rule link.risky-ending 0.1 urlDomain oddLink
  all <risky-ending>, @open-link
rule link.rare-ending 0 urlDomain oddLink
  all <rare-ending>, @open-link
rule link.random-domain 0.19 urlDomain oddLink
  all <random-domain>, @open-link
rule link.bait-in-domain 0 urlDomain oddLink
  all <bait-in-domain>, @open-link
rule link.baits-in-host 0.13 urlDomain oddLink
  all <baits-in-host>, @open-link
rule link.bait-in-subdomain 0 urlDomain oddLink
  all <bait-in-subdomain>, @open-link
rule link.bait-in-path 0 urlDomain oddLink
  all <bait-in-path>, @open-link
rule link.digits-in-domain 0.41 urlDomain oddLink
  all <digits-in-domain>, @open-link
rule link.hyphen-in-domain 0.57 urlDomain oddLink
  all <hyphen-in-domain>, @open-link
rule link.hyphens-in-host 0.26 urlDomain oddLink
  all <hyphens-in-host>, @open-link
rule link.short-domain 0 urlDomain oddLink
  all <short-domain>, @open-link
rule link.subdomain 0 urlDomain oddLink
  all <subdomain>, @open-link
rule link.plain-http 0.39 urlDomain oddLink
  all <plain-http>, @open-link
rule link.code-path 0 urlDomain oddLink
  all <code-path>, @open-link
rule link.tiny-path 0.07 urlDomain oddLink
  all <tiny-path>, @open-link
rule link.script-path 0.32 urlDomain oddLink
  all <script-path>, @open-link
rule link.unrelated-domain 0 urlDomain unknownLink
  all <unrelated-domain>, @open-link

# Traits that say more together
rule link.throwaway-with-code 0.18 urlDomain oddLink
  all <code-path>, <unrelated-domain>, @open-link
  none <short-domain>, <subdomain>
rule link.risky-and-unrelated 0.29 urlDomain oddLink
  all <risky-ending>, <unrelated-domain>, @open-link
rule link.bait-with-hyphen 0.63 urlDomain oddLink
  all <bait-in-domain>, <hyphen-in-domain>, @open-link
rule link.name-with-bait 0.17 urlDomain imitatedName
  all <name-in-host> | <weak-name-in-host> | <near-name>, <bait-in-domain> | <bait-in-subdomain>, @open-link

# Names an organisation, and links somewhere that is not its own
rule bank-brand.link 0.12 urlDomain bank foreignLink
  all @bank-brand, @open-link
rule bank-brand.odd-link 0 urlDomain bank foreignLink
  all @bank-brand, @odd-link
rule shop-brand.link 0.23 urlDomain foreignLink
  all @shop-brand, @open-link
rule shop-brand.odd-link 0 urlDomain foreignLink
  all @shop-brand, @odd-link
rule courier-brand.link 0.32 urlDomain delivery foreignLink
  all @courier-brand, @open-link
rule courier-brand.odd-link 0.42 urlDomain delivery foreignLink
  all @courier-brand, @odd-link
rule official-brand.link 0.44 urlDomain payment foreignLink
  all @official-brand, @open-link
rule official-brand.odd-link 0.2 urlDomain payment foreignLink
  all @official-brand, @odd-link
rule service-brand.link 0 urlDomain payment foreignLink
  all @service-brand, @open-link
rule service-brand.odd-link 0 urlDomain payment foreignLink
  all @service-brand, @odd-link

rule lure.link 0 wording
  all @posing-lure, @open-link
rule lure.suspect-link 0 wording
  all @posing-lure, @suspect-link
rule lure.odd-link 0.07 wording
  all @posing-lure, @odd-link
rule lure.shortener 0.3 wording
  all @posing-lure, <shortener>, @open-link
rule disguised-word.link 0.2 min=0.2 disguise
  all <disguised-word>, @open-link
