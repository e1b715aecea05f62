# Threats and promises in the name of the government: each lure, with each way to act on it.

rule benefit-offer.link 0 max=0.5 payment authority
  all @benefit-offer, @business-link
rule benefit-offer.suspect-link 0 max=0.5 payment authority
  all @benefit-offer, @suspect-link
rule benefit-offer.call 0 max=0.35 payment authority
  all @benefit-offer, @business-call

rule eligible.link 0.17 max=0.5 prize
  all @eligible, @business-link
rule eligible.suspect-link 0 max=0.5 prize
  all @eligible, @suspect-link
rule eligible.call 0 max=0.35 prize
  all @eligible, @business-call

rule arrest-threat.link 0.38 max=0.5 payment authority
  all @arrest-threat, @business-link
rule arrest-threat.call 0 max=0.35 payment authority
  all @arrest-threat, @business-call

rule papers-at-risk.link 0 max=0.5 authority
  all @papers-at-risk, @business-link
rule papers-at-risk.suspect-link 0.46 max=0.5 authority
  all @papers-at-risk, @suspect-link
rule papers-at-risk.call 0.15 max=0.35 authority
  all @papers-at-risk, @business-call

rule health-bait.link 0.48 max=0.5 authority
  all @health-bait, @business-link
rule health-bait.suspect-link 0.46 max=0.5 authority
  all @health-bait, @suspect-link
rule health-bait.call 0.24 max=0.35 authority
  all @health-bait, @business-call

rule official-title.call 0.34 max=0.35 authority
  all @official-title, @business-call
