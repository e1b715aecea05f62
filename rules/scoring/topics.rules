# Single words by subject: each lure, with each way to act on it.

rule sure-secret.suspect-link 0 max=0.5 asksDetails
  all @sure-secret, @suspect-link

rule undo-word.suspect-link 0 max=0.2 wording
  all @undo-word, @suspect-link
rule undo-word.call 0 max=0.2 wording
  all @undo-word, @business-call

rule fee-word.suspect-link 0 max=0.2 wording
  all @fee-word, @suspect-link
rule fee-word.call 0 max=0.2 wording
  all @fee-word, @business-call

rule legal-word.suspect-link 0.2 max=0.2 wording
  all @legal-word, @suspect-link
rule legal-word.call 0 max=0.2 wording
  all @legal-word, @business-call

rule identity-word.suspect-link 0.08 max=0.2 wording
  all @identity-word, @suspect-link
rule identity-word.call 0 max=0.2 wording
  all @identity-word, @business-call

rule loss-word.suspect-link 0.09 max=0.2 wording
  all @loss-word, @suspect-link
rule loss-word.call 0 max=0.2 wording
  all @loss-word, @business-call

rule windfall-word.suspect-link 0.05 max=0.2 wording
  all @windfall-word, @suspect-link
rule windfall-word.call 0.16 max=0.2 wording
  all @windfall-word, @business-call

rule withdrawal-word.suspect-link 0.1 max=0.2 wording
  all @withdrawal-word, @suspect-link
rule withdrawal-word.call 0 max=0.2 wording
  all @withdrawal-word, @business-call

rule far-place.suspect-link 0 max=0.2 wording
  all @far-place, @suspect-link
rule far-place.call 0.16 max=0.2 wording
  all @far-place, @business-call

rule gossip.suspect-link 0.2 max=0.2 wording
  all @gossip, @suspect-link
