# Written by `npm run fit`, which replaces this file.

rule phrase.accept 0.2 en wording
  all accept, @suspect-way
rule phrase.account-and 0.04 en wording
  all account and, @suspect-way
rule phrase.account-for 0.07 en wording
  all account for, @suspect-way
rule phrase.activation 0.2 en wording
  all activation, @suspect-way
rule phrase.address 0.2 en wording
  all address, @suspect-way
rule phrase.agent 0.2 en wording
  all agent, @suspect-way
rule phrase.and-address 0.08 en wording
  all and address, @suspect-way
rule phrase.and-bank 0.09 en wording
  all and bank, @suspect-way
rule phrase.and-pin 0.1 en wording
  all and pin, @suspect-way
rule phrase.api 0.09 en wording
  all api, @suspect-way
rule phrase.approved-for 0.07 en wording
  all approved for, @suspect-way
rule phrase.are-owed 0.14 en wording
  all are owed, @suspect-way
rule phrase.arrest 0.14 en wording
  all arrest, @suspect-way
rule phrase.assets 0.05 en wording
  all assets, @suspect-way
rule phrase.at-risk 0.19 en wording
  all at risk, @suspect-way
rule phrase.attempt 0.05 en wording
  all attempt, @suspect-way
rule phrase.attention 0.11 en wording
  all attention, @suspect-way
rule phrase.authorize 0.06 en wording
  all authorize, @suspect-way
rule phrase.bahamas 0.12 en wording
  all bahamas, @suspect-way
rule phrase.bahamas-cruise 0.05 en wording
  all bahamas cruise, @suspect-way
rule phrase.bank-account 0.2 en wording
  all bank account, @suspect-way
rule phrase.bank-details 0.2 en wording
  all bank details, @suspect-way
rule phrase.be-blocked 0.14 en wording
  all be blocked, @suspect-way
rule phrase.be-cancelled 0.14 en wording
  all be cancelled, @suspect-way
rule phrase.be-due 0.18 en wording
  all be due, @suspect-way
rule phrase.be-unable 0.14 en wording
  all be unable, @suspect-way
rule phrase.been-suspended 0.13 en wording
  all been suspended, @suspect-way
rule phrase.below 0.2 en wording
  all below, @suspect-way
rule phrase.benefit 0.14 en wording
  all benefit, @suspect-way
rule phrase.bitcoin 0.2 en wording
  all bitcoin, @suspect-way
rule phrase.btc 0.04 en wording
  all btc, @suspect-way
rule phrase.by-click 0.04 en wording
  all by click, @suspect-way
rule phrase.call-agent 0.14 en wording
  all call agent, @suspect-way
rule phrase.call-back 0.2 en wording
  all call back, @suspect-way
rule phrase.call-now 0.07 en wording
  all call now, @suspect-way
rule phrase.call-on 0.04 en wording
  all call on, @suspect-way
rule phrase.cancellation 0.07 en wording
  all cancellation, @suspect-way
rule phrase.card-has 0.19 en wording
  all card has, @suspect-way
rule phrase.cash-app 0.05 en wording
  all cash app, @suspect-way
rule phrase.claim-your 0.04 en wording
  all claim your, @suspect-way
rule phrase.clearance 0.06 en wording
  all clearance, @suspect-way
rule phrase.click 0.13 en wording
  all click, @suspect-way
rule phrase.click-here 0.2 en wording
  all click here, @suspect-way
rule phrase.closing 0.1 en wording
  all closing, @suspect-way
rule phrase.complimentary 0.2 en wording
  all complimentary, @suspect-way
rule phrase.compromised 0.07 en wording
  all compromised, @suspect-way
rule phrase.confidential 0.13 en wording
  all confidential, @suspect-way
rule phrase.confirm 0.06 en wording
  all confirm, @suspect-way
rule phrase.congratulation 0.14 en wording
  all congratulation, @suspect-way
rule phrase.contact-list 0.06 en wording
  all contact list, @suspect-way
rule phrase.contact-our 0.2 en wording
  all contact our, @suspect-way
rule phrase.contact-you 0.2 en wording
  all contact you, @suspect-way
rule phrase.coronavirus 0.2 en wording
  all coronavirus, @suspect-way
rule phrase.covid 0.2 en wording
  all covid, @suspect-way
rule phrase.cruise 0.05 en wording
  all cruise, @suspect-way
rule phrase.currently 0.12 en wording
  all currently, @suspect-way
rule phrase.customer-care 0.12 en wording
  all customer care, @suspect-way
rule phrase.customer-your 0.2 en wording
  all customer your, @suspect-way
rule phrase.deactivate 0.2 en wording
  all deactivate, @suspect-way
rule phrase.deliver-your 0.2 en wording
  all deliver your, @suspect-way
rule phrase.detail 0.2 en wording
  all detail, @suspect-way
rule phrase.detected 0.12 en wording
  all detected, @suspect-way
rule phrase.device 0.13 en wording
  all device, @suspect-way
rule phrase.division 0.05 en wording
  all division, @suspect-way
rule phrase.due-to 0.2 en wording
  all due to, @suspect-way
rule phrase.ends-today 0.2 en wording
  all ends today, @suspect-way
rule phrase.flagged 0.2 en wording
  all flagged, @suspect-way
rule phrase.follow 0.16 en wording
  all follow, @suspect-way
rule phrase.follow-the 0.06 en wording
  all follow the, @suspect-way
rule phrase.frm 0.2 en wording
  all frm, @suspect-way
rule phrase.giving 0.2 en wording
  all giving, @suspect-way
rule phrase.government 0.14 en wording
  all government, @suspect-way
rule phrase.grant 0.16 en wording
  all grant, @suspect-way
rule phrase.guaranteed 0.2 en wording
  all guaranteed, @suspect-way
rule phrase.identity 0.13 en wording
  all identity, @suspect-way
rule phrase.income-tax 0.03 en wording
  all income tax, @suspect-way
rule phrase.incomplete 0.2 en wording
  all incomplete, @suspect-way
rule phrase.information 0.2 en wording
  all information, @suspect-way
rule phrase.instant 0.17 en wording
  all instant, @suspect-way
rule phrase.instantly 0.09 en wording
  all instantly, @suspect-way
rule phrase.instruction 0.1 en wording
  all instruction, @suspect-way
rule phrase.investigation 0.2 en wording
  all investigation, @suspect-way
rule phrase.invite 0.2 en wording
  all invite, @suspect-way
rule phrase.ip 0.2 en wording
  all ip, @suspect-way
rule phrase.is-locked 0.11 en wording
  all is locked, @suspect-way
rule phrase.issued 0.2 en wording
  all issued, @suspect-way
rule phrase.kindly 0.2 en wording
  all kindly, @suspect-way
rule phrase.kit 0.2 en wording
  all kit, @suspect-way
rule phrase.last-month 0.14 en wording
  all last month, @suspect-way
rule phrase.legal 0.2 en wording
  all legal, @suspect-way
rule phrase.link 0.16 en wording
  all link, @suspect-way
rule phrase.llc 0.09 en wording
  all llc, @suspect-way
rule phrase.loan-is 0.13 en wording
  all loan is, @suspect-way
rule phrase.loan-of 0.08 en wording
  all loan of, @suspect-way
rule phrase.loyalty 0.12 en wording
  all loyalty, @suspect-way
rule phrase.miami 0.09 en wording
  all miami, @suspect-way
rule phrase.michael 0.2 en wording
  all michael, @suspect-way
rule phrase.more-detail 0.04 en wording
  all more detail, @suspect-way
rule phrase.more-information 0.06 en wording
  all more information, @suspect-way
rule phrase.my-name 0.2 en wording
  all my name, @suspect-way
rule phrase.name-and 0.1 en wording
  all name and, @suspect-way
rule phrase.notice-your 0.2 en wording
  all notice your, @suspect-way
rule phrase.notification 0.06 en wording
  all notification, @suspect-way
rule phrase.number-and 0.06 en wording
  all number and, @suspect-way
rule phrase.number-has 0.2 en wording
  all number has, @suspect-way
rule phrase.order-id 0.2 en wording
  all order id, @suspect-way
rule phrase.our-customer 0.08 en wording
  all our customer, @suspect-way
rule phrase.overpayment 0.05 en wording
  all overpayment, @suspect-way
rule phrase.ownership 0.08 en wording
  all ownership, @suspect-way
rule phrase.paired 0.09 en wording
  all paired, @suspect-way
rule phrase.pay-the 0.2 en wording
  all pay the, @suspect-way
rule phrase.payment-to 0.2 en wording
  all payment to, @suspect-way
rule phrase.pending 0.11 en wording
  all pending, @suspect-way
rule phrase.platform 0.1 en wording
  all platform, @suspect-way
rule phrase.please-confirm 0.1 en wording
  all please confirm, @suspect-way
rule phrase.please-visit 0.2 en wording
  all please visit, @suspect-way
rule phrase.prime 0.2 en wording
  all prime, @suspect-way
rule phrase.prize 0.2 en wording
  all prize, @suspect-way
rule phrase.proceed 0.07 en wording
  all proceed, @suspect-way
rule phrase.process 0.13 en wording
  all process, @suspect-way
rule phrase.processing 0.2 en wording
  all processing, @suspect-way
rule phrase.profile 0.2 en wording
  all profile, @suspect-way
rule phrase.program 0.14 en wording
  all program, @suspect-way
rule phrase.protection 0.11 en wording
  all protection, @suspect-way
rule phrase.reactivate 0.17 en wording
  all reactivate, @suspect-way
rule phrase.record 0.2 en wording
  all record, @suspect-way
rule phrase.records 0.06 en wording
  all records, @suspect-way
rule phrase.records-show 0.05 en wording
  all records show, @suspect-way
rule phrase.redelivery 0.06 en wording
  all redelivery, @suspect-way
rule phrase.registration 0.14 en wording
  all registration, @suspect-way
rule phrase.release 0.2 en wording
  all release, @suspect-way
rule phrase.relief 0.15 en wording
  all relief, @suspect-way
rule phrase.reply-with 0.05 en wording
  all reply with, @suspect-way
rule phrase.resolve 0.2 en wording
  all resolve, @suspect-way
rule phrase.restore 0.1 en wording
  all restore, @suspect-way
rule phrase.restriction 0.2 en wording
  all restriction, @suspect-way
rule phrase.security 0.2 en wording
  all security, @suspect-way
rule phrase.sender 0.1 en wording
  all sender, @suspect-way
rule phrase.sent-to 0.04 en wording
  all sent to, @suspect-way
rule phrase.ssn 0.2 en wording
  all ssn, @suspect-way
rule phrase.student 0.2 en wording
  all student, @suspect-way
rule phrase.subj 0.2 en wording
  all subj, @suspect-way
rule phrase.support 0.06 en wording
  all support, @suspect-way
rule phrase.suspended 0.2 en wording
  all suspended, @suspect-way
rule phrase.tariff 0.2 en wording
  all tariff, @suspect-way
rule phrase.tax-refund 0.2 en wording
  all tax refund, @suspect-way
rule phrase.text-message 0.04 en wording
  all text message, @suspect-way
rule phrase.the-sender 0.07 en wording
  all the sender, @suspect-way
rule phrase.to-claim 0.2 en wording
  all to claim, @suspect-way
rule phrase.to-continue 0.17 en wording
  all to continue, @suspect-way
rule phrase.to-hand 0.03 en wording
  all to hand, @suspect-way
rule phrase.to-mr 0.05 en wording
  all to mr, @suspect-way
rule phrase.to-proceed 0.05 en wording
  all to proceed, @suspect-way
rule phrase.to-reactivate 0.14 en wording
  all to reactivate, @suspect-way
rule phrase.to-receive 0.2 en wording
  all to receive, @suspect-way
rule phrase.to-release 0.08 en wording
  all to release, @suspect-way
rule phrase.to-remove 0.11 en wording
  all to remove, @suspect-way
rule phrase.to-unlock 0.11 en wording
  all to unlock, @suspect-way
rule phrase.to-update 0.05 en wording
  all to update, @suspect-way
rule phrase.today-call 0.2 en wording
  all today call, @suspect-way
rule phrase.uk 0.03 en wording
  all uk, @suspect-way
rule phrase.unable 0.03 en wording
  all unable, @suspect-way
rule phrase.unable-to 0.03 en wording
  all unable to, @suspect-way
rule phrase.unauthorised 0.06 en wording
  all unauthorised, @suspect-way
rule phrase.unblock 0.05 en wording
  all unblock, @suspect-way
rule phrase.unknown 0.16 en wording
  all unknown, @suspect-way
rule phrase.unless-you 0.2 en wording
  all unless you, @suspect-way
rule phrase.unlock-your 0.2 en wording
  all unlock your, @suspect-way
rule phrase.unrecognised 0.08 en wording
  all unrecognised, @suspect-way
rule phrase.update-your 0.16 en wording
  all update your, @suspect-way
rule phrase.usd 0.08 en wording
  all usd, @suspect-way
rule phrase.usdt 0.2 en wording
  all usdt, @suspect-way
rule phrase.verify 0.2 en wording
  all verify, @suspect-way
rule phrase.verify-your 0.12 en wording
  all verify your, @suspect-way
rule phrase.weekly 0.2 en wording
  all weekly, @suspect-way
rule phrase.withdraw 0.2 en wording
  all withdraw, @suspect-way
rule phrase.won 0.08 en wording
  all won, @suspect-way
rule phrase.your-acct 0.11 en wording
  all your acct, @suspect-way
rule phrase.your-bank 0.2 en wording
  all your bank, @suspect-way
rule phrase.your-computer 0.2 en wording
  all your computer, @suspect-way
rule phrase.your-contact 0.13 en wording
  all your contact, @suspect-way
rule phrase.your-details 0.1 en wording
  all your details, @suspect-way
rule phrase.your-information 0.16 en wording
  all your information, @suspect-way
rule phrase.your-last 0.03 en wording
  all your last, @suspect-way
rule phrase.your-name 0.2 en wording
  all your name, @suspect-way
rule phrase.your-number 0.1 en wording
  all your number, @suspect-way
rule phrase.your-pension 0.09 en wording
  all your pension, @suspect-way
rule phrase.your-profile 0.05 en wording
  all your profile, @suspect-way
rule phrase.your-shipment 0.07 en wording
  all your shipment, @suspect-way
