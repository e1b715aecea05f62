# Single words by subject: each lure, with each way to act on it.

rule undo-word.suspect-link 0 wording
  all @undo-word, @suspect-link
rule undo-word.call 0 wording
  all @undo-word, @callback

rule fee-word.suspect-link 0 wording
  all @fee-word, @suspect-link
rule fee-word.call 0 wording
  all @fee-word, @callback

rule legal-word.suspect-link 0.14 wording
  all @legal-word, @suspect-link
rule legal-word.call 0.07 wording
  all @legal-word, @callback

rule identity-word.suspect-link 0 wording
  all @identity-word, @suspect-link
rule identity-word.call 0 wording
  all @identity-word, @callback

rule loss-word.suspect-link 0.07 wording
  all @loss-word, @suspect-link
rule loss-word.call 0 wording
  all @loss-word, @callback

rule windfall-word.suspect-link 0.22 wording
  all @windfall-word, @suspect-link
rule windfall-word.call 0.18 wording
  all @windfall-word, @callback

rule withdrawal-word.suspect-link 0.11 wording
  all @withdrawal-word, @suspect-link
rule withdrawal-word.call 0 wording
  all @withdrawal-word, @callback

rule far-place.suspect-link 0.18 wording
  all @far-place, @suspect-link
rule far-place.call 0 wording
  all @far-place, @callback

rule gossip.suspect-link 0.64 wording
  all @gossip, @suspect-link
