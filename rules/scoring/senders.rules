# A sender only ever adds evidence: it can be forged, and is often missing.

rule email-sender.link 0.6 min=0.15 max=0.6 senderPattern oddSender
  all <email-sender>, @suspect-link
rule email-sender.call 0.6 min=0.15 max=0.6 senderPattern oddSender
  all <email-sender>, @callback
rule email-sender.lure 0.6 min=0.15 max=0.6 senderPattern oddSender
  all <email-sender>, @strong-lure, @any-way | @open-reply

rule foreign-sender.link 0.15 min=0.15 max=0.6 senderPattern oddSender
  all <foreign-sender>, @suspect-link
rule foreign-sender.call 0.32 min=0.15 max=0.6 senderPattern oddSender
  all <foreign-sender>, @callback
rule foreign-sender.lure 0.6 min=0.15 max=0.6 senderPattern oddSender
  all <foreign-sender>, @strong-lure, @any-way | @open-reply

rule personal-sender.link 0.14 max=0.6 senderPattern oddSender
  all <personal-sender>, @suspect-link
rule personal-sender.lure 0.09 max=0.6 senderPattern oddSender
  all <personal-sender>, @strong-lure, @any-way | @open-reply
rule personal-sender.brand-link 0.6 max=0.6 senderPattern oddSender
  all <personal-sender>, @organisation, @suspect-link, @lure
rule personal-sender.brand-call 0.6 max=0.6 senderPattern oddSender
  all <personal-sender>, @organisation, @callback, @lure | @charged
rule personal-sender.lure-call 0.1 max=0.6 senderPattern oddSender
  all <personal-sender>, @strong-lure, @business-call
