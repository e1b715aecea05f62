# Written by `npm run fit`, which replaces this file.

rule phrase.a-safe 0.12 en wording
  all a safe, @suspect-way
rule phrase.a-week 0.09 en wording
  all a week, @suspect-way
rule phrase.accept 0.2 en wording
  all accept, @suspect-way
rule phrase.account-if 0.04 en wording
  all account if, @suspect-way
rule phrase.account-will 0.06 en wording
  all account will, @suspect-way
rule phrase.account-you 0.1 en wording
  all account you, @suspect-way
rule phrase.address 0.1 en wording
  all address, @suspect-way
rule phrase.against 0.14 en wording
  all against, @suspect-way
rule phrase.an-unknown 0.11 en wording
  all an unknown, @suspect-way
rule phrase.and-bank 0.2 en wording
  all and bank, @suspect-way
rule phrase.approve 0.2 en wording
  all approve, @suspect-way
rule phrase.approved-for 0.14 en wording
  all approved for, @suspect-way
rule phrase.are-eligible 0.09 en wording
  all are eligible, @suspect-way
rule phrase.arrest 0.03 en wording
  all arrest, @suspect-way
rule phrase.at-home 0.2 en wording
  all at home, @suspect-way
rule phrase.attempt 0.04 en wording
  all attempt, @suspect-way
rule phrase.attempted 0.07 en wording
  all attempted, @suspect-way
rule phrase.authorize 0.18 en wording
  all authorize, @suspect-way
rule phrase.bank-account 0.2 en wording
  all bank account, @suspect-way
rule phrase.being 0.07 en wording
  all being, @suspect-way
rule phrase.below 0.2 en wording
  all below, @suspect-way
rule phrase.bill 0.04 en wording
  all bill, @suspect-way
rule phrase.bitcoin 0.2 en wording
  all bitcoin, @suspect-way
rule phrase.ca 0.04 en wording
  all ca, @suspect-way
rule phrase.card-has 0.06 en wording
  all card has, @suspect-way
rule phrase.click-here 0.2 en wording
  all click here, @suspect-way
rule phrase.compromised 0.03 en wording
  all compromised, @suspect-way
rule phrase.computer 0.11 en wording
  all computer, @suspect-way
rule phrase.confirm 0.05 en wording
  all confirm, @suspect-way
rule phrase.confirm-the 0.09 en wording
  all confirm the, @suspect-way
rule phrase.congrats 0.07 en wording
  all congrats, @suspect-way
rule phrase.congratulations 0.2 en wording
  all congratulations, @suspect-way
rule phrase.contact-our 0.2 en wording
  all contact our, @suspect-way
rule phrase.contact-you 0.2 en wording
  all contact you, @suspect-way
rule phrase.cost 0.06 en wording
  all cost, @suspect-way
rule phrase.courier 0.2 en wording
  all courier, @suspect-way
rule phrase.covid 0.2 en wording
  all covid, @suspect-way
rule phrase.currently 0.13 en wording
  all currently, @suspect-way
rule phrase.customer-your 0.2 en wording
  all customer your, @suspect-way
rule phrase.customs 0.05 en wording
  all customs, @suspect-way
rule phrase.detail 0.2 en wording
  all detail, @suspect-way
rule phrase.device 0.18 en wording
  all device, @suspect-way
rule phrase.dial 0.04 en wording
  all dial, @suspect-way
rule phrase.division 0.11 en wording
  all division, @suspect-way
rule phrase.draw 0.2 en wording
  all draw, @suspect-way
rule phrase.driver 0.2 en wording
  all driver, @suspect-way
rule phrase.due-to 0.2 en wording
  all due to, @suspect-way
rule phrase.e 0.16 en wording
  all e, @suspect-way
rule phrase.enable 0.08 en wording
  all enable, @suspect-way
rule phrase.ends-today 0.2 en wording
  all ends today, @suspect-way
rule phrase.enter 0.08 en wording
  all enter, @suspect-way
rule phrase.federal 0.11 en wording
  all federal, @suspect-way
rule phrase.follow 0.1 en wording
  all follow, @suspect-way
rule phrase.follow-the 0.16 en wording
  all follow the, @suspect-way
rule phrase.friend 0.13 en wording
  all friend, @suspect-way
rule phrase.frm 0.2 en wording
  all frm, @suspect-way
rule phrase.go-to 0.13 en wording
  all go to, @suspect-way
rule phrase.goods 0.2 en wording
  all goods, @suspect-way
rule phrase.government 0.2 en wording
  all government, @suspect-way
rule phrase.guaranteed 0.2 en wording
  all guaranteed, @suspect-way
rule phrase.hold-please 0.06 en wording
  all hold please, @suspect-way
rule phrase.identity 0.2 en wording
  all identity, @suspect-way
rule phrase.ignore 0.14 en wording
  all ignore, @suspect-way
rule phrase.important 0.2 en wording
  all important, @suspect-way
rule phrase.incomplete 0.2 en wording
  all incomplete, @suspect-way
rule phrase.information 0.2 en wording
  all information, @suspect-way
rule phrase.ip 0.2 en wording
  all ip, @suspect-way
rule phrase.is-being 0.04 en wording
  all is being, @suspect-way
rule phrase.is-still 0.09 en wording
  all is still, @suspect-way
rule phrase.is-waiting 0.2 en wording
  all is waiting, @suspect-way
rule phrase.item 0.2 en wording
  all item, @suspect-way
rule phrase.kindly 0.2 en wording
  all kindly, @suspect-way
rule phrase.landline 0.2 en wording
  all landline, @suspect-way
rule phrase.lock 0.06 en wording
  all lock, @suspect-way
rule phrase.ltd 0.06 en wording
  all ltd, @suspect-way
rule phrase.message 0.1 en wording
  all message, @suspect-way
rule phrase.michael 0.2 en wording
  all michael, @suspect-way
rule phrase.missed 0.14 en wording
  all missed, @suspect-way
rule phrase.more-information 0.15 en wording
  all more information, @suspect-way
rule phrase.name 0.2 en wording
  all name, @suspect-way
rule phrase.name-is 0.2 en wording
  all name is, @suspect-way
rule phrase.not-make 0.13 en wording
  all not make, @suspect-way
rule phrase.notification 0.19 en wording
  all notification, @suspect-way
rule phrase.now 0.14 en wording
  all now, @suspect-way
rule phrase.number-has 0.07 en wording
  all number has, @suspect-way
rule phrase.of-america 0.07 en wording
  all of america, @suspect-way
rule phrase.once 0.1 en wording
  all once, @suspect-way
rule phrase.or-visit 0.11 en wording
  all or visit, @suspect-way
rule phrase.package 0.2 en wording
  all package, @suspect-way
rule phrase.parcel 0.05 en wording
  all parcel, @suspect-way
rule phrase.pass 0.2 en wording
  all pass, @suspect-way
rule phrase.payment-to 0.18 en wording
  all payment to, @suspect-way
rule phrase.pending 0.06 en wording
  all pending, @suspect-way
rule phrase.please-review 0.09 en wording
  all please review, @suspect-way
rule phrase.post 0.2 en wording
  all post, @suspect-way
rule phrase.prize 0.09 en wording
  all prize, @suspect-way
rule phrase.problem 0.05 en wording
  all problem, @suspect-way
rule phrase.proceed 0.11 en wording
  all proceed, @suspect-way
rule phrase.process 0.05 en wording
  all process, @suspect-way
rule phrase.process-your 0.14 en wording
  all process your, @suspect-way
rule phrase.processing 0.16 en wording
  all processing, @suspect-way
rule phrase.profile 0.2 en wording
  all profile, @suspect-way
rule phrase.protect 0.2 en wording
  all protect, @suspect-way
rule phrase.put 0.06 en wording
  all put, @suspect-way
rule phrase.quick 0.2 en wording
  all quick, @suspect-way
rule phrase.reach 0.03 en wording
  all reach, @suspect-way
rule phrase.recently 0.12 en wording
  all recently, @suspect-way
rule phrase.record 0.2 en wording
  all record, @suspect-way
rule phrase.records 0.11 en wording
  all records, @suspect-way
rule phrase.records-show 0.11 en wording
  all records show, @suspect-way
rule phrase.register 0.2 en wording
  all register, @suspect-way
rule phrase.reply-to 0.03 en wording
  all reply to, @suspect-way
rule phrase.required 0.18 en wording
  all required, @suspect-way
rule phrase.resolve 0.2 en wording
  all resolve, @suspect-way
rule phrase.restriction 0.2 en wording
  all restriction, @suspect-way
rule phrase.return 0.2 en wording
  all return, @suspect-way
rule phrase.reward 0.2 en wording
  all reward, @suspect-way
rule phrase.right 0.06 en wording
  all right, @suspect-way
rule phrase.risk 0.2 en wording
  all risk, @suspect-way
rule phrase.security 0.15 en wording
  all security, @suspect-way
rule phrase.send 0.2 en wording
  all send, @suspect-way
rule phrase.shipping 0.05 en wording
  all shipping, @suspect-way
rule phrase.shopping 0.2 en wording
  all shopping, @suspect-way
rule phrase.show 0.2 en wording
  all show, @suspect-way
rule phrase.sms 0.03 en wording
  all sms, @suspect-way
rule phrase.speak 0.2 en wording
  all speak, @suspect-way
rule phrase.speak-to 0.12 en wording
  all speak to, @suspect-way
rule phrase.support 0.09 en wording
  all support, @suspect-way
rule phrase.suspended 0.18 en wording
  all suspended, @suspect-way
rule phrase.system 0.2 en wording
  all system, @suspect-way
rule phrase.tax 0.08 en wording
  all tax, @suspect-way
rule phrase.tax-refund 0.09 en wording
  all tax refund, @suspect-way
rule phrase.terminated 0.04 en wording
  all terminated, @suspect-way
rule phrase.the-delivery 0.05 en wording
  all the delivery, @suspect-way
rule phrase.the-new 0.15 en wording
  all the new, @suspect-way
rule phrase.these 0.09 en wording
  all these, @suspect-way
rule phrase.they 0.2 en wording
  all they, @suspect-way
rule phrase.to-claim 0.15 en wording
  all to claim, @suspect-way
rule phrase.to-continue 0.15 en wording
  all to continue, @suspect-way
rule phrase.to-receive 0.2 en wording
  all to receive, @suspect-way
rule phrase.to-unlock 0.09 en wording
  all to unlock, @suspect-way
rule phrase.to-update 0.08 en wording
  all to update, @suspect-way
rule phrase.today 0.07 en wording
  all today, @suspect-way
rule phrase.trading 0.07 en wording
  all trading, @suspect-way
rule phrase.transit 0.12 en wording
  all transit, @suspect-way
rule phrase.try 0.19 en wording
  all try, @suspect-way
rule phrase.uk 0.05 en wording
  all uk, @suspect-way
rule phrase.unable 0.16 en wording
  all unable, @suspect-way
rule phrase.unable-to 0.16 en wording
  all unable to, @suspect-way
rule phrase.unknown 0.2 en wording
  all unknown, @suspect-way
rule phrase.unlock 0.2 en wording
  all unlock, @suspect-way
rule phrase.unlock-your 0.1 en wording
  all unlock your, @suspect-way
rule phrase.update-your 0.09 en wording
  all update your, @suspect-way
rule phrase.updated 0.2 en wording
  all updated, @suspect-way
rule phrase.ur 0.19 en wording
  all ur, @suspect-way
rule phrase.usd 0.12 en wording
  all usd, @suspect-way
rule phrase.vehicle 0.14 en wording
  all vehicle, @suspect-way
rule phrase.verification 0.06 en wording
  all verification, @suspect-way
rule phrase.verify 0.13 en wording
  all verify, @suspect-way
rule phrase.verify-your 0.04 en wording
  all verify your, @suspect-way
rule phrase.waiting 0.2 en wording
  all waiting, @suspect-way
rule phrase.waiting-for 0.04 en wording
  all waiting for, @suspect-way
rule phrase.weekly 0.2 en wording
  all weekly, @suspect-way
rule phrase.who 0.11 en wording
  all who, @suspect-way
rule phrase.yesterday 0.19 en wording
  all yesterday, @suspect-way
rule phrase.you-visit 0.08 en wording
  all you visit, @suspect-way
rule phrase.your-bank 0.2 en wording
  all your bank, @suspect-way
rule phrase.your-bill 0.16 en wording
  all your bill, @suspect-way
rule phrase.your-delivery 0.2 en wording
  all your delivery, @suspect-way
rule phrase.your-details 0.2 en wording
  all your details, @suspect-way
rule phrase.your-information 0.2 en wording
  all your information, @suspect-way
rule phrase.your-item 0.04 en wording
  all your item, @suspect-way
rule phrase.your-last 0.2 en wording
  all your last, @suspect-way
rule phrase.your-mobile 0.07 en wording
  all your mobile, @suspect-way
rule phrase.your-name 0.2 en wording
  all your name, @suspect-way
rule phrase.your-number 0.2 en wording
  all your number, @suspect-way
rule phrase.your-parcel 0.08 en wording
  all your parcel, @suspect-way
rule phrase.zip 0.04 en wording
  all zip, @suspect-way
