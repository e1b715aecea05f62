# Threats and promises in the name of the government: each lure, with each way to act on it.

rule benefit-offer.link 0 max=0.5 payment authority
  all @benefit-offer, @open-link
rule benefit-offer.suspect-link 0 max=0.5 payment authority
  all @benefit-offer, @suspect-link
rule benefit-offer.call 0 max=0.35 payment authority
  all @benefit-offer, @callback

rule eligible.link 0.23 max=0.5 prize
  all @eligible, @open-link
rule eligible.suspect-link 0 max=0.5 prize
  all @eligible, @suspect-link
rule eligible.call 0.08 max=0.35 prize
  all @eligible, @callback

rule arrest-threat.link 0.5 max=0.5 payment authority
  all @arrest-threat, @open-link
rule arrest-threat.call 0.32 max=0.35 payment authority
  all @arrest-threat, @callback

rule papers-at-risk.link 0 max=0.5 authority
  all @papers-at-risk, @open-link
rule papers-at-risk.suspect-link 0.39 max=0.5 authority
  all @papers-at-risk, @suspect-link
rule papers-at-risk.call 0 max=0.35 authority
  all @papers-at-risk, @callback

rule health-bait.link 0.29 max=0.5 authority
  all @health-bait, @open-link
rule health-bait.suspect-link 0.26 max=0.5 authority
  all @health-bait, @suspect-link
rule health-bait.call 0.24 max=0.35 authority
  all @health-bait, @callback

rule official-title.call 0.16 max=0.35 authority
  all @official-title, @callback
