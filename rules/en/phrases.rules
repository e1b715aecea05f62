# Written by `npm run fit`, which replaces this file.

rule phrase.accept 0.2 en wording
  all accept, @suspect-way
rule phrase.account-and 0.15 en wording
  all account and, @suspect-way
rule phrase.account-has 0.14 en wording
  all account has, @suspect-way
rule phrase.account-will 0.2 en wording
  all account will, @suspect-way
rule phrase.activation 0.2 en wording
  all activation, @suspect-way
rule phrase.agent 0.2 en wording
  all agent, @suspect-way
rule phrase.and-address 0.1 en wording
  all and address, @suspect-way
rule phrase.and-bank 0.09 en wording
  all and bank, @suspect-way
rule phrase.and-pin 0.17 en wording
  all and pin, @suspect-way
rule phrase.are-owed 0.1 en wording
  all are owed, @suspect-way
rule phrase.arrest 0.14 en wording
  all arrest, @suspect-way
rule phrase.assets 0.06 en wording
  all assets, @suspect-way
rule phrase.bank-account 0.2 en wording
  all bank account, @suspect-way
rule phrase.bank-details 0.2 en wording
  all bank details, @suspect-way
rule phrase.banking 0.09 en wording
  all banking, @suspect-way
rule phrase.be-cancelled 0.12 en wording
  all be cancelled, @suspect-way
rule phrase.been-locked 0.06 en wording
  all been locked, @suspect-way
rule phrase.been-suspended 0.2 en wording
  all been suspended, @suspect-way
rule phrase.below 0.2 en wording
  all below, @suspect-way
rule phrase.below-to 0.2 en wording
  all below to, @suspect-way
rule phrase.bitcoin 0.2 en wording
  all bitcoin, @suspect-way
rule phrase.btc 0.04 en wording
  all btc, @suspect-way
rule phrase.call-agent 0.2 en wording
  all call agent, @suspect-way
rule phrase.call-back 0.2 en wording
  all call back, @suspect-way
rule phrase.call-on 0.06 en wording
  all call on, @suspect-way
rule phrase.cancellation 0.07 en wording
  all cancellation, @suspect-way
rule phrase.card-has 0.12 en wording
  all card has, @suspect-way
rule phrase.closing 0.1 en wording
  all closing, @suspect-way
rule phrase.compromised 0.16 en wording
  all compromised, @suspect-way
rule phrase.contact-our 0.2 en wording
  all contact our, @suspect-way
rule phrase.contact-you 0.2 en wording
  all contact you, @suspect-way
rule phrase.dept 0.04 en wording
  all dept, @suspect-way
rule phrase.due-to 0.2 en wording
  all due to, @suspect-way
rule phrase.enable 0.04 en wording
  all enable, @suspect-way
rule phrase.ends-today 0.2 en wording
  all ends today, @suspect-way
rule phrase.fargo 0.06 en wording
  all fargo, @suspect-way
rule phrase.federal 0.19 en wording
  all federal, @suspect-way
rule phrase.flagged 0.2 en wording
  all flagged, @suspect-way
rule phrase.giving 0.2 en wording
  all giving, @suspect-way
rule phrase.goods 0.04 en wording
  all goods, @suspect-way
rule phrase.government 0.03 en wording
  all government, @suspect-way
rule phrase.grant 0.16 en wording
  all grant, @suspect-way
rule phrase.guaranteed 0.2 en wording
  all guaranteed, @suspect-way
rule phrase.has-expired 0.1 en wording
  all has expired, @suspect-way
rule phrase.helpline 0.05 en wording
  all helpline, @suspect-way
rule phrase.identity 0.2 en wording
  all identity, @suspect-way
rule phrase.incomplete 0.2 en wording
  all incomplete, @suspect-way
rule phrase.ip 0.09 en wording
  all ip, @suspect-way
rule phrase.iphone 0.04 en wording
  all iphone, @suspect-way
rule phrase.issued 0.2 en wording
  all issued, @suspect-way
rule phrase.kindly 0.2 en wording
  all kindly, @suspect-way
rule phrase.kit 0.15 en wording
  all kit, @suspect-way
rule phrase.legal 0.2 en wording
  all legal, @suspect-way
rule phrase.link-below 0.11 en wording
  all link below, @suspect-way
rule phrase.llc 0.1 en wording
  all llc, @suspect-way
rule phrase.loan-is 0.13 en wording
  all loan is, @suspect-way
rule phrase.loan-of 0.08 en wording
  all loan of, @suspect-way
rule phrase.loyalty 0.2 en wording
  all loyalty, @suspect-way
rule phrase.name-and 0.1 en wording
  all name and, @suspect-way
rule phrase.notice-your 0.2 en wording
  all notice your, @suspect-way
rule phrase.number-and 0.08 en wording
  all number and, @suspect-way
rule phrase.number-has 0.2 en wording
  all number has, @suspect-way
rule phrase.pay-the 0.2 en wording
  all pay the, @suspect-way
rule phrase.pending 0.14 en wording
  all pending, @suspect-way
rule phrase.pin-to 0.08 en wording
  all pin to, @suspect-way
rule phrase.please-confirm 0.19 en wording
  all please confirm, @suspect-way
rule phrase.please-follow 0.13 en wording
  all please follow, @suspect-way
rule phrase.prevent 0.05 en wording
  all prevent, @suspect-way
rule phrase.processing 0.2 en wording
  all processing, @suspect-way
rule phrase.program 0.15 en wording
  all program, @suspect-way
rule phrase.reactivate 0.18 en wording
  all reactivate, @suspect-way
rule phrase.receive 0.07 en wording
  all receive, @suspect-way
rule phrase.record 0.2 en wording
  all record, @suspect-way
rule phrase.records 0.06 en wording
  all records, @suspect-way
rule phrase.records-show 0.05 en wording
  all records show, @suspect-way
rule phrase.registration 0.2 en wording
  all registration, @suspect-way
rule phrase.release 0.2 en wording
  all release, @suspect-way
rule phrase.relief 0.17 en wording
  all relief, @suspect-way
rule phrase.reply-with 0.08 en wording
  all reply with, @suspect-way
rule phrase.resolve 0.2 en wording
  all resolve, @suspect-way
rule phrase.restore 0.2 en wording
  all restore, @suspect-way
rule phrase.restriction 0.2 en wording
  all restriction, @suspect-way
rule phrase.sender 0.15 en wording
  all sender, @suspect-way
rule phrase.server 0.11 en wording
  all server, @suspect-way
rule phrase.ssn 0.2 en wording
  all ssn, @suspect-way
rule phrase.subj 0.2 en wording
  all subj, @suspect-way
rule phrase.suspended 0.2 en wording
  all suspended, @suspect-way
rule phrase.tax-refund 0.2 en wording
  all tax refund, @suspect-way
rule phrase.the-delivery 0.06 en wording
  all the delivery, @suspect-way
rule phrase.the-following 0.2 en wording
  all the following, @suspect-way
rule phrase.to-claim 0.2 en wording
  all to claim, @suspect-way
rule phrase.to-continue 0.16 en wording
  all to continue, @suspect-way
rule phrase.to-process 0.07 en wording
  all to process, @suspect-way
rule phrase.to-reactivate 0.05 en wording
  all to reactivate, @suspect-way
rule phrase.to-receive 0.2 en wording
  all to receive, @suspect-way
rule phrase.to-release 0.08 en wording
  all to release, @suspect-way
rule phrase.to-remove 0.09 en wording
  all to remove, @suspect-way
rule phrase.to-unlock 0.14 en wording
  all to unlock, @suspect-way
rule phrase.today-call 0.2 en wording
  all today call, @suspect-way
rule phrase.unless-you 0.2 en wording
  all unless you, @suspect-way
rule phrase.unlock 0.07 en wording
  all unlock, @suspect-way
rule phrase.unlock-your 0.2 en wording
  all unlock your, @suspect-way
rule phrase.usd 0.09 en wording
  all usd, @suspect-way
rule phrase.usdt 0.2 en wording
  all usdt, @suspect-way
rule phrase.verify 0.2 en wording
  all verify, @suspect-way
rule phrase.verify-your 0.19 en wording
  all verify your, @suspect-way
rule phrase.weekly 0.2 en wording
  all weekly, @suspect-way
rule phrase.wells-fargo 0.06 en wording
  all wells fargo, @suspect-way
rule phrase.withdraw 0.2 en wording
  all withdraw, @suspect-way
rule phrase.won 0.11 en wording
  all won, @suspect-way
rule phrase.you-visit 0.03 en wording
  all you visit, @suspect-way
rule phrase.your-bank 0.2 en wording
  all your bank, @suspect-way
rule phrase.your-computer 0.2 en wording
  all your computer, @suspect-way
rule phrase.your-details 0.06 en wording
  all your details, @suspect-way
rule phrase.your-device 0.04 en wording
  all your device, @suspect-way
rule phrase.your-information 0.08 en wording
  all your information, @suspect-way
rule phrase.your-name 0.2 en wording
  all your name, @suspect-way
rule phrase.your-number 0.2 en wording
  all your number, @suspect-way
rule phrase.your-online 0.2 en wording
  all your online, @suspect-way
rule phrase.your-shipment 0.06 en wording
  all your shipment, @suspect-way
rule phrase.youve-been 0.07 en wording
  all youve been, @suspect-way
