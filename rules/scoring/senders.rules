# A sender only ever adds evidence: it can be forged, and is often missing.

rule email-sender.link 0.6 min=0.15 max=0.6 senderPattern oddSender
  all <email-sender>, @open-link
rule email-sender.call 0.16 min=0.15 max=0.6 senderPattern oddSender
  all <email-sender>, @callback
rule email-sender.lure 0.6 min=0.15 max=0.6 senderPattern oddSender
  all <email-sender>, @posing-lure, @any-way | @open-reply

rule foreign-sender.link 0.5 min=0.15 max=0.6 senderPattern oddSender
  all <foreign-sender>, @open-link
rule foreign-sender.call 0.15 min=0.15 max=0.6 senderPattern oddSender
  all <foreign-sender>, @callback
rule foreign-sender.lure 0.59 min=0.15 max=0.6 senderPattern oddSender
  all <foreign-sender>, @posing-lure, @any-way | @open-reply

rule personal-sender.link 0 max=0.6 senderPattern oddSender
  all <personal-sender>, @open-link
rule personal-sender.call 0 max=0.6 senderPattern oddSender
  all <personal-sender>, @callback
rule personal-sender.lure 0 max=0.6 senderPattern oddSender
  all <personal-sender>, @posing-lure, @any-way | @open-reply
rule personal-sender.brand-link 0.28 max=0.6 senderPattern oddSender
  all <personal-sender>, @organisation, @open-link
rule personal-sender.brand-call 0.26 max=0.6 senderPattern oddSender
  all <personal-sender>, @organisation, @callback
rule personal-sender.lure-call 0.18 max=0.6 senderPattern oddSender
  all <personal-sender>, @posing-lure, @callback
