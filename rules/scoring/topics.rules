# Single words by subject: each lure, with each way to act on it.

rule undo-word.suspect-link 0 max=0.5 wording
  all @undo-word, @suspect-link
rule undo-word.call 0 max=0.35 wording
  all @undo-word, @callback

rule fee-word.suspect-link 0 max=0.5 wording
  all @fee-word, @suspect-link
rule fee-word.call 0 max=0.35 wording
  all @fee-word, @callback

rule legal-word.suspect-link 0.15 max=0.5 wording
  all @legal-word, @suspect-link
rule legal-word.call 0.03 max=0.35 wording
  all @legal-word, @callback

rule identity-word.suspect-link 0 max=0.5 wording
  all @identity-word, @suspect-link
rule identity-word.call 0 max=0.35 wording
  all @identity-word, @callback

rule loss-word.suspect-link 0.07 max=0.5 wording
  all @loss-word, @suspect-link
rule loss-word.call 0 max=0.35 wording
  all @loss-word, @callback

rule windfall-word.suspect-link 0.23 max=0.5 wording
  all @windfall-word, @suspect-link
rule windfall-word.call 0.18 max=0.35 wording
  all @windfall-word, @callback

rule withdrawal-word.suspect-link 0.1 max=0.5 wording
  all @withdrawal-word, @suspect-link
rule withdrawal-word.call 0 max=0.35 wording
  all @withdrawal-word, @callback

rule far-place.suspect-link 0.17 max=0.5 wording
  all @far-place, @suspect-link
rule far-place.call 0.07 max=0.35 wording
  all @far-place, @callback

rule gossip.suspect-link 0.5 max=0.5 wording
  all @gossip, @suspect-link
