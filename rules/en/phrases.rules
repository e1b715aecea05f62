# Written by `npm run fit`, which replaces this file.

rule phrase.a-safe 0.14 en wording
  all a safe, @suspect-way
rule phrase.accept 0.2 en wording
  all accept, @suspect-way
rule phrase.account-if 0.04 en wording
  all account if, @suspect-way
rule phrase.account-you 0.12 en wording
  all account you, @suspect-way
rule phrase.activated 0.06 en wording
  all activated, @suspect-way
rule phrase.activation 0.2 en wording
  all activation, @suspect-way
rule phrase.activity 0.05 en wording
  all activity, @suspect-way
rule phrase.address 0.09 en wording
  all address, @suspect-way
rule phrase.after-a 0.11 en wording
  all after a, @suspect-way
rule phrase.and-account 0.09 en wording
  all and account, @suspect-way
rule phrase.and-bank 0.18 en wording
  all and bank, @suspect-way
rule phrase.and-pin 0.07 en wording
  all and pin, @suspect-way
rule phrase.api 0.2 en wording
  all api, @suspect-way
rule phrase.approved-for 0.14 en wording
  all approved for, @suspect-way
rule phrase.are-eligible 0.09 en wording
  all are eligible, @suspect-way
rule phrase.arrest 0.08 en wording
  all arrest, @suspect-way
rule phrase.assets 0.06 en wording
  all assets, @suspect-way
rule phrase.at-risk 0.09 en wording
  all at risk, @suspect-way
rule phrase.attempt 0.04 en wording
  all attempt, @suspect-way
rule phrase.authorize 0.14 en wording
  all authorize, @suspect-way
rule phrase.bahamas 0.07 en wording
  all bahamas, @suspect-way
rule phrase.bank-account 0.11 en wording
  all bank account, @suspect-way
rule phrase.base 0.08 en wording
  all base, @suspect-way
rule phrase.be-unable 0.07 en wording
  all be unable, @suspect-way
rule phrase.been-locked 0.06 en wording
  all been locked, @suspect-way
rule phrase.below 0.2 en wording
  all below, @suspect-way
rule phrase.benefit 0.15 en wording
  all benefit, @suspect-way
rule phrase.benefits 0.13 en wording
  all benefits, @suspect-way
rule phrase.bitcoin 0.2 en wording
  all bitcoin, @suspect-way
rule phrase.by-click 0.06 en wording
  all by click, @suspect-way
rule phrase.camera 0.2 en wording
  all camera, @suspect-way
rule phrase.cancel-this 0.1 en wording
  all cancel this, @suspect-way
rule phrase.cancellation 0.16 en wording
  all cancellation, @suspect-way
rule phrase.card-has 0.03 en wording
  all card has, @suspect-way
rule phrase.card-to 0.03 en wording
  all card to, @suspect-way
rule phrase.cash-app 0.05 en wording
  all cash app, @suspect-way
rule phrase.chip 0.14 en wording
  all chip, @suspect-way
rule phrase.click 0.05 en wording
  all click, @suspect-way
rule phrase.click-here 0.2 en wording
  all click here, @suspect-way
rule phrase.closing 0.2 en wording
  all closing, @suspect-way
rule phrase.compromised 0.05 en wording
  all compromised, @suspect-way
rule phrase.confidential 0.17 en wording
  all confidential, @suspect-way
rule phrase.congratulations 0.2 en wording
  all congratulations, @suspect-way
rule phrase.contact-our 0.2 en wording
  all contact our, @suspect-way
rule phrase.contact-you 0.2 en wording
  all contact you, @suspect-way
rule phrase.continue 0.04 en wording
  all continue, @suspect-way
rule phrase.coronavirus 0.2 en wording
  all coronavirus, @suspect-way
rule phrase.covid 0.2 en wording
  all covid, @suspect-way
rule phrase.customer-care 0.06 en wording
  all customer care, @suspect-way
rule phrase.customer-your 0.16 en wording
  all customer your, @suspect-way
rule phrase.customs 0.05 en wording
  all customs, @suspect-way
rule phrase.delivery-to 0.05 en wording
  all delivery to, @suspect-way
rule phrase.detail 0.2 en wording
  all detail, @suspect-way
rule phrase.division 0.07 en wording
  all division, @suspect-way
rule phrase.due-to 0.2 en wording
  all due to, @suspect-way
rule phrase.ends-today 0.2 en wording
  all ends today, @suspect-way
rule phrase.fail 0.06 en wording
  all fail, @suspect-way
rule phrase.flagged 0.2 en wording
  all flagged, @suspect-way
rule phrase.follow 0.2 en wording
  all follow, @suspect-way
rule phrase.follow-the 0.11 en wording
  all follow the, @suspect-way
rule phrase.goods 0.17 en wording
  all goods, @suspect-way
rule phrase.government 0.2 en wording
  all government, @suspect-way
rule phrase.guaranteed 0.2 en wording
  all guaranteed, @suspect-way
rule phrase.helpline 0.07 en wording
  all helpline, @suspect-way
rule phrase.holder 0.05 en wording
  all holder, @suspect-way
rule phrase.house-number 0.05 en wording
  all house number, @suspect-way
rule phrase.hr 0.15 en wording
  all hr, @suspect-way
rule phrase.identity 0.18 en wording
  all identity, @suspect-way
rule phrase.incomplete 0.2 en wording
  all incomplete, @suspect-way
rule phrase.information 0.2 en wording
  all information, @suspect-way
rule phrase.instant 0.11 en wording
  all instant, @suspect-way
rule phrase.investigation 0.09 en wording
  all investigation, @suspect-way
rule phrase.ip 0.14 en wording
  all ip, @suspect-way
rule phrase.ipad 0.1 en wording
  all ipad, @suspect-way
rule phrase.is-being 0.14 en wording
  all is being, @suspect-way
rule phrase.is-waiting 0.2 en wording
  all is waiting, @suspect-way
rule phrase.it-back 0.12 en wording
  all it back, @suspect-way
rule phrase.item 0.2 en wording
  all item, @suspect-way
rule phrase.keep-it 0.05 en wording
  all keep it, @suspect-way
rule phrase.kindly 0.2 en wording
  all kindly, @suspect-way
rule phrase.kit 0.2 en wording
  all kit, @suspect-way
rule phrase.landline 0.2 en wording
  all landline, @suspect-way
rule phrase.link 0.06 en wording
  all link, @suspect-way
rule phrase.loan-is 0.12 en wording
  all loan is, @suspect-way
rule phrase.lock 0.11 en wording
  all lock, @suspect-way
rule phrase.michael 0.2 en wording
  all michael, @suspect-way
rule phrase.more-information 0.17 en wording
  all more information, @suspect-way
rule phrase.my-name 0.2 en wording
  all my name, @suspect-way
rule phrase.name-and 0.07 en wording
  all name and, @suspect-way
rule phrase.name-is 0.2 en wording
  all name is, @suspect-way
rule phrase.not-make 0.13 en wording
  all not make, @suspect-way
rule phrase.notice-your 0.19 en wording
  all notice your, @suspect-way
rule phrase.notification 0.2 en wording
  all notification, @suspect-way
rule phrase.number-and 0.05 en wording
  all number and, @suspect-way
rule phrase.number-has 0.09 en wording
  all number has, @suspect-way
rule phrase.order-id 0.2 en wording
  all order id, @suspect-way
rule phrase.our-driver 0.12 en wording
  all our driver, @suspect-way
rule phrase.our-new 0.1 en wording
  all our new, @suspect-way
rule phrase.our-service 0.08 en wording
  all our service, @suspect-way
rule phrase.our-system 0.16 en wording
  all our system, @suspect-way
rule phrase.outstanding 0.04 en wording
  all outstanding, @suspect-way
rule phrase.ownership 0.18 en wording
  all ownership, @suspect-way
rule phrase.pay-the 0.2 en wording
  all pay the, @suspect-way
rule phrase.payment-to 0.2 en wording
  all payment to, @suspect-way
rule phrase.phones 0.2 en wording
  all phones, @suspect-way
rule phrase.platform 0.1 en wording
  all platform, @suspect-way
rule phrase.please-click 0.05 en wording
  all please click, @suspect-way
rule phrase.please-confirm 0.08 en wording
  all please confirm, @suspect-way
rule phrase.please-review 0.09 en wording
  all please review, @suspect-way
rule phrase.please-visit 0.2 en wording
  all please visit, @suspect-way
rule phrase.prevent 0.04 en wording
  all prevent, @suspect-way
rule phrase.prime 0.2 en wording
  all prime, @suspect-way
rule phrase.prize 0.08 en wording
  all prize, @suspect-way
rule phrase.proceed 0.07 en wording
  all proceed, @suspect-way
rule phrase.processing 0.2 en wording
  all processing, @suspect-way
rule phrase.profile 0.2 en wording
  all profile, @suspect-way
rule phrase.protect 0.19 en wording
  all protect, @suspect-way
rule phrase.provider 0.08 en wording
  all provider, @suspect-way
rule phrase.put-on 0.09 en wording
  all put on, @suspect-way
rule phrase.receive 0.09 en wording
  all receive, @suspect-way
rule phrase.record 0.2 en wording
  all record, @suspect-way
rule phrase.records 0.16 en wording
  all records, @suspect-way
rule phrase.records-show 0.16 en wording
  all records show, @suspect-way
rule phrase.redelivery 0.13 en wording
  all redelivery, @suspect-way
rule phrase.refund 0.04 en wording
  all refund, @suspect-way
rule phrase.release 0.2 en wording
  all release, @suspect-way
rule phrase.reminder-your 0.12 en wording
  all reminder your, @suspect-way
rule phrase.removal 0.04 en wording
  all removal, @suspect-way
rule phrase.resolve 0.2 en wording
  all resolve, @suspect-way
rule phrase.restore 0.08 en wording
  all restore, @suspect-way
rule phrase.restriction 0.2 en wording
  all restriction, @suspect-way
rule phrase.risk 0.2 en wording
  all risk, @suspect-way
rule phrase.scheme 0.05 en wording
  all scheme, @suspect-way
rule phrase.security 0.16 en wording
  all security, @suspect-way
rule phrase.september 0.04 en wording
  all september, @suspect-way
rule phrase.server 0.07 en wording
  all server, @suspect-way
rule phrase.service-will 0.2 en wording
  all service will, @suspect-way
rule phrase.speak-to 0.2 en wording
  all speak to, @suspect-way
rule phrase.ssn 0.2 en wording
  all ssn, @suspect-way
rule phrase.step 0.08 en wording
  all step, @suspect-way
rule phrase.step-here 0.04 en wording
  all step here, @suspect-way
rule phrase.student 0.2 en wording
  all student, @suspect-way
rule phrase.submit 0.06 en wording
  all submit, @suspect-way
rule phrase.suspended 0.07 en wording
  all suspended, @suspect-way
rule phrase.tariff 0.2 en wording
  all tariff, @suspect-way
rule phrase.tax-refund 0.09 en wording
  all tax refund, @suspect-way
rule phrase.the-charge 0.16 en wording
  all the charge, @suspect-way
rule phrase.to-claim 0.2 en wording
  all to claim, @suspect-way
rule phrase.to-continue 0.16 en wording
  all to continue, @suspect-way
rule phrase.to-mr 0.18 en wording
  all to mr, @suspect-way
rule phrase.to-proceed 0.05 en wording
  all to proceed, @suspect-way
rule phrase.to-protect 0.17 en wording
  all to protect, @suspect-way
rule phrase.to-receive 0.2 en wording
  all to receive, @suspect-way
rule phrase.to-remove 0.09 en wording
  all to remove, @suspect-way
rule phrase.to-unlock 0.06 en wording
  all to unlock, @suspect-way
rule phrase.to-update 0.05 en wording
  all to update, @suspect-way
rule phrase.today-call 0.2 en wording
  all today call, @suspect-way
rule phrase.transit 0.09 en wording
  all transit, @suspect-way
rule phrase.uk 0.05 en wording
  all uk, @suspect-way
rule phrase.unable 0.14 en wording
  all unable, @suspect-way
rule phrase.unable-to 0.14 en wording
  all unable to, @suspect-way
rule phrase.unblock 0.09 en wording
  all unblock, @suspect-way
rule phrase.unknown 0.19 en wording
  all unknown, @suspect-way
rule phrase.unless-you 0.2 en wording
  all unless you, @suspect-way
rule phrase.unlock 0.2 en wording
  all unlock, @suspect-way
rule phrase.unlock-your 0.15 en wording
  all unlock your, @suspect-way
rule phrase.update-your 0.1 en wording
  all update your, @suspect-way
rule phrase.usdt 0.06 en wording
  all usdt, @suspect-way
rule phrase.vehicle 0.11 en wording
  all vehicle, @suspect-way
rule phrase.verify 0.16 en wording
  all verify, @suspect-way
rule phrase.verify-your 0.08 en wording
  all verify your, @suspect-way
rule phrase.wallet 0.06 en wording
  all wallet, @suspect-way
rule phrase.warranty 0.06 en wording
  all warranty, @suspect-way
rule phrase.we-tried 0.1 en wording
  all we tried, @suspect-way
rule phrase.weekly 0.08 en wording
  all weekly, @suspect-way
rule phrase.wire 0.15 en wording
  all wire, @suspect-way
rule phrase.withdraw 0.2 en wording
  all withdraw, @suspect-way
rule phrase.within-the 0.1 en wording
  all within the, @suspect-way
rule phrase.you-follow 0.07 en wording
  all you follow, @suspect-way
rule phrase.you-visit 0.08 en wording
  all you visit, @suspect-way
rule phrase.your-bank 0.19 en wording
  all your bank, @suspect-way
rule phrase.your-delivery 0.2 en wording
  all your delivery, @suspect-way
rule phrase.your-details 0.19 en wording
  all your details, @suspect-way
rule phrase.your-information 0.18 en wording
  all your information, @suspect-way
rule phrase.your-mobile 0.03 en wording
  all your mobile, @suspect-way
rule phrase.your-name 0.2 en wording
  all your name, @suspect-way
rule phrase.your-number 0.2 en wording
  all your number, @suspect-way
rule phrase.your-prize 0.08 en wording
  all your prize, @suspect-way
rule phrase.your-safety 0.06 en wording
  all your safety, @suspect-way
