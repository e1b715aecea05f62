# Real senders have no reason to hide their words. The labelled texts hold too few disguises
# to fit these weights.

rule disguise.word 0.2 fixed disguise
  all <disguised-word>, @any-way | @lure
  none @life-at-stake

rule disguise.words 0.5 fixed disguise
  all <disguised-word> ..20 <disguised-word>, @any-way | @lure | @open-plea
  none @life-at-stake
