# Written by `npm run fit`, which replaces this file.

rule phrase.accept.link 0.25 en wording
  all accept, @suspect-link
rule phrase.account.link 0.09 en wording
  all account, @suspect-link
rule phrase.account-on.link 0.05 en wording
  all account on, @suspect-link
rule phrase.address.link 0.18 en wording
  all address, @suspect-link
rule phrase.alert.link 0.25 en wording
  all alert, @suspect-link
rule phrase.all.link 0.09 en wording
  all all, @suspect-link
rule phrase.and-update.link 0.17 en wording
  all and update, @suspect-link
rule phrase.another.link 0.21 en wording
  all another, @suspect-link
rule phrase.apple.link 0.1 en wording
  all apple, @suspect-link
rule phrase.approve.link 0.17 en wording
  all approve, @suspect-link
rule phrase.attempt.call 0.07 en wording
  all attempt, @callback
rule phrase.bank.call 0.04 en wording
  all bank, @callback
rule phrase.be-suspended.link 0.06 en wording
  all be suspended, @suspect-link
rule phrase.being.call 0.25 en wording
  all being, @callback
rule phrase.bitcoin.link 0.09 en wording
  all bitcoin, @suspect-link
rule phrase.block.link 0.15 en wording
  all block, @suspect-link
rule phrase.blocked.link 0.06 en wording
  all blocked, @suspect-link
rule phrase.can.link 0.17 en wording
  all can, @suspect-link
rule phrase.cancel.link 0.25 en wording
  all cancel, @suspect-link
rule phrase.card-is.call 0.22 en wording
  all card is, @callback
rule phrase.check.link 0.25 en wording
  all check, @suspect-link
rule phrase.claim.link 0.25 en wording
  all claim, @suspect-link
rule phrase.click-on.link 0.06 en wording
  all click on, @suspect-link
rule phrase.come.link 0.23 en wording
  all come, @suspect-link
rule phrase.confirm-the.link 0.11 en wording
  all confirm the, @suspect-link
rule phrase.confirmation.link 0.12 en wording
  all confirmation, @suspect-link
rule phrase.congratulations.link 0.25 en wording
  all congratulations, @suspect-link
rule phrase.contact.link 0.15 en wording
  all contact, @suspect-link
rule phrase.contact-you.call 0.25 en wording
  all contact you, @callback
rule phrase.continue.link 0.08 en wording
  all continue, @suspect-link
rule phrase.cost.call 0.25 en wording
  all cost, @callback
rule phrase.covid.link 0.18 en wording
  all covid, @suspect-link
rule phrase.customer.call 0.13 en wording
  all customer, @callback
rule phrase.day.link 0.08 en wording
  all day, @suspect-link
rule phrase.dear.link 0.16 en wording
  all dear, @suspect-link
rule phrase.debit.link 0.04 en wording
  all debit, @suspect-link
rule phrase.deliver.link 0.09 en wording
  all deliver, @suspect-link
rule phrase.delivery.link 0.13 en wording
  all delivery, @suspect-link
rule phrase.delivery.call 0.25 en wording
  all delivery, @callback
rule phrase.deposit.link 0.25 en wording
  all deposit, @suspect-link
rule phrase.depot.link 0.12 en wording
  all depot, @suspect-link
rule phrase.detail.link 0.25 en wording
  all detail, @suspect-link
rule phrase.details.link 0.04 en wording
  all details, @suspect-link
rule phrase.device.link 0.23 en wording
  all device, @suspect-link
rule phrase.did.link 0.1 en wording
  all did, @suspect-link
rule phrase.draw.link 0.12 en wording
  all draw, @suspect-link
rule phrase.draw.call 0.12 en wording
  all draw, @callback
rule phrase.driver.link 0.14 en wording
  all driver, @suspect-link
rule phrase.due-to.link 0.25 en wording
  all due to, @suspect-link
rule phrase.e.link 0.13 en wording
  all e, @suspect-link
rule phrase.enable.link 0.11 en wording
  all enable, @suspect-link
rule phrase.ends.link 0.22 en wording
  all ends, @suspect-link
rule phrase.enter.link 0.2 en wording
  all enter, @suspect-link
rule phrase.find.link 0.25 en wording
  all find, @suspect-link
rule phrase.follow.link 0.1 en wording
  all follow, @suspect-link
rule phrase.friend.link 0.25 en wording
  all friend, @suspect-link
rule phrase.frm.link 0.25 en wording
  all frm, @suspect-link
rule phrase.get-your.link 0.1 en wording
  all get your, @suspect-link
rule phrase.give.link 0.1 en wording
  all give, @suspect-link
rule phrase.go.link 0.05 en wording
  all go, @suspect-link
rule phrase.guaranteed.call 0.17 en wording
  all guaranteed, @callback
rule phrase.her.link 0.25 en wording
  all her, @suspect-link
rule phrase.here.link 0.19 en wording
  all here, @suspect-link
rule phrase.how.link 0.08 en wording
  all how, @suspect-link
rule phrase.hr.link 0.05 en wording
  all hr, @suspect-link
rule phrase.id.call 0.14 en wording
  all id, @callback
rule phrase.immediately.link 0.23 en wording
  all immediately, @suspect-link
rule phrase.immediately.call 0.12 en wording
  all immediately, @callback
rule phrase.important.link 0.25 en wording
  all important, @suspect-link
rule phrase.incomplete.link 0.09 en wording
  all incomplete, @suspect-link
rule phrase.information.link 0.21 en wording
  all information, @suspect-link
rule phrase.iphone.call 0.04 en wording
  all iphone, @callback
rule phrase.issue.link 0.05 en wording
  all issue, @suspect-link
rule phrase.item.link 0.21 en wording
  all item, @suspect-link
rule phrase.july.link 0.08 en wording
  all july, @suspect-link
rule phrase.just.call 0.05 en wording
  all just, @callback
rule phrase.keep.link 0.07 en wording
  all keep, @suspect-link
rule phrase.kindly.link 0.12 en wording
  all kindly, @suspect-link
rule phrase.landline.call 0.25 en wording
  all landline, @callback
rule phrase.link.link 0.25 en wording
  all link, @suspect-link
rule phrase.lock.link 0.06 en wording
  all lock, @suspect-link
rule phrase.log.link 0.13 en wording
  all log, @suspect-link
rule phrase.log-in.link 0.13 en wording
  all log in, @suspect-link
rule phrase.lose.link 0.25 en wording
  all lose, @suspect-link
rule phrase.ltd.link 0.06 en wording
  all ltd, @suspect-link
rule phrase.message.link 0.14 en wording
  all message, @suspect-link
rule phrase.message.call 0.08 en wording
  all message, @callback
rule phrase.miss.link 0.23 en wording
  all miss, @suspect-link
rule phrase.missing.link 0.08 en wording
  all missing, @suspect-link
rule phrase.monthly.link 0.24 en wording
  all monthly, @suspect-link
rule phrase.must.link 0.11 en wording
  all must, @suspect-link
rule phrase.name.link 0.25 en wording
  all name, @suspect-link
rule phrase.netflix.link 0.04 en wording
  all netflix, @suspect-link
rule phrase.notification.link 0.16 en wording
  all notification, @suspect-link
rule phrase.now.link 0.15 en wording
  all now, @suspect-link
rule phrase.now.call 0.06 en wording
  all now, @callback
rule phrase.number.link 0.05 en wording
  all number, @suspect-link
rule phrase.offer.link 0.05 en wording
  all offer, @suspect-link
rule phrase.only.call 0.04 en wording
  all only, @callback
rule phrase.or-visit.link 0.21 en wording
  all or visit, @suspect-link
rule phrase.order.call 0.25 en wording
  all order, @callback
rule phrase.out.link 0.04 en wording
  all out, @suspect-link
rule phrase.outstanding.link 0.22 en wording
  all outstanding, @suspect-link
rule phrase.package.link 0.11 en wording
  all package, @suspect-link
rule phrase.paid.link 0.11 en wording
  all paid, @suspect-link
rule phrase.parcel.link 0.05 en wording
  all parcel, @suspect-link
rule phrase.pass.link 0.25 en wording
  all pass, @suspect-link
rule phrase.payment-to.link 0.14 en wording
  all payment to, @suspect-link
rule phrase.pending.link 0.09 en wording
  all pending, @suspect-link
rule phrase.phone.link 0.25 en wording
  all phone, @suspect-link
rule phrase.please-click.link 0.05 en wording
  all please click, @suspect-link
rule phrase.please-visit.link 0.23 en wording
  all please visit, @suspect-link
rule phrase.pls.link 0.15 en wording
  all pls, @suspect-link
rule phrase.possible.link 0.1 en wording
  all possible, @suspect-link
rule phrase.prize.link 0.13 en wording
  all prize, @suspect-link
rule phrase.proceed.link 0.04 en wording
  all proceed, @suspect-link
rule phrase.process.link 0.25 en wording
  all process, @suspect-link
rule phrase.process-your.link 0.11 en wording
  all process your, @suspect-link
rule phrase.profile.link 0.25 en wording
  all profile, @suspect-link
rule phrase.protect.link 0.17 en wording
  all protect, @suspect-link
rule phrase.provider.link 0.07 en wording
  all provider, @suspect-link
rule phrase.quick.link 0.18 en wording
  all quick, @suspect-link
rule phrase.re.link 0.06 en wording
  all re, @suspect-link
rule phrase.read.link 0.06 en wording
  all read, @suspect-link
rule phrase.record.link 0.17 en wording
  all record, @suspect-link
rule phrase.refund.link 0.25 en wording
  all refund, @suspect-link
rule phrase.reminder.link 0.12 en wording
  all reminder, @suspect-link
rule phrase.reply.link 0.17 en wording
  all reply, @suspect-link
rule phrase.required.link 0.11 en wording
  all required, @suspect-link
rule phrase.reschedule.link 0.05 en wording
  all reschedule, @suspect-link
rule phrase.resolve.link 0.04 en wording
  all resolve, @suspect-link
rule phrase.restriction.link 0.15 en wording
  all restriction, @suspect-link
rule phrase.review.link 0.17 en wording
  all review, @suspect-link
rule phrase.reward.link 0.25 en wording
  all reward, @suspect-link
rule phrase.risk.link 0.13 en wording
  all risk, @suspect-link
rule phrase.safe.link 0.03 en wording
  all safe, @suspect-link
rule phrase.security.link 0.15 en wording
  all security, @suspect-link
rule phrase.security.call 0.07 en wording
  all security, @callback
rule phrase.see.link 0.12 en wording
  all see, @suspect-link
rule phrase.selected.call 0.23 en wording
  all selected, @callback
rule phrase.send.link 0.25 en wording
  all send, @suspect-link
rule phrase.send.call 0.25 en wording
  all send, @callback
rule phrase.september.link 0.21 en wording
  all september, @suspect-link
rule phrase.set.link 0.25 en wording
  all set, @suspect-link
rule phrase.show.link 0.25 en wording
  all show, @suspect-link
rule phrase.sign-in.link 0.16 en wording
  all sign in, @suspect-link
rule phrase.some.link 0.11 en wording
  all some, @suspect-link
rule phrase.someone.link 0.14 en wording
  all someone, @suspect-link
rule phrase.sorry.link 0.05 en wording
  all sorry, @suspect-link
rule phrase.speak.call 0.19 en wording
  all speak, @callback
rule phrase.step.link 0.08 en wording
  all step, @suspect-link
rule phrase.still.link 0.17 en wording
  all still, @suspect-link
rule phrase.survey.link 0.13 en wording
  all survey, @suspect-link
rule phrase.suspended.link 0.07 en wording
  all suspended, @suspect-link
rule phrase.suspended.call 0.17 en wording
  all suspended, @callback
rule phrase.system.link 0.06 en wording
  all system, @suspect-link
rule phrase.tap.link 0.05 en wording
  all tap, @suspect-link
rule phrase.tax.link 0.18 en wording
  all tax, @suspect-link
rule phrase.text.call 0.25 en wording
  all text, @callback
rule phrase.thanks-for.link 0.25 en wording
  all thanks for, @suspect-link
rule phrase.the-address.link 0.07 en wording
  all the address, @suspect-link
rule phrase.them.link 0.25 en wording
  all them, @suspect-link
rule phrase.there.link 0.23 en wording
  all there, @suspect-link
rule phrase.this-message.link 0.23 en wording
  all this message, @suspect-link
rule phrase.this-transaction.link 0.06 en wording
  all this transaction, @suspect-link
rule phrase.to-cancel.link 0.14 en wording
  all to cancel, @suspect-link
rule phrase.to-claim.call 0.15 en wording
  all to claim, @callback
rule phrase.to-continue.link 0.1 en wording
  all to continue, @suspect-link
rule phrase.to-keep.link 0.03 en wording
  all to keep, @suspect-link
rule phrase.to-opt.link 0.12 en wording
  all to opt, @suspect-link
rule phrase.to-receive.link 0.21 en wording
  all to receive, @suspect-link
rule phrase.to-receive.call 0.09 en wording
  all to receive, @callback
rule phrase.to-review.link 0.21 en wording
  all to review, @suspect-link
rule phrase.to-update.link 0.05 en wording
  all to update, @suspect-link
rule phrase.today.link 0.25 en wording
  all today, @suspect-link
rule phrase.toll.link 0.06 en wording
  all toll, @suspect-link
rule phrase.tomorrow.link 0.25 en wording
  all tomorrow, @suspect-link
rule phrase.transaction.link 0.05 en wording
  all transaction, @suspect-link
rule phrase.transfer.link 0.19 en wording
  all transfer, @suspect-link
rule phrase.try.link 0.23 en wording
  all try, @suspect-link
rule phrase.txt.call 0.2 en wording
  all txt, @callback
rule phrase.u.link 0.25 en wording
  all u, @suspect-link
rule phrase.u.call 0.14 en wording
  all u, @callback
rule phrase.unable.link 0.1 en wording
  all unable, @suspect-link
rule phrase.unable-to.link 0.1 en wording
  all unable to, @suspect-link
rule phrase.update-your.link 0.09 en wording
  all update your, @suspect-link
rule phrase.updated.link 0.25 en wording
  all updated, @suspect-link
rule phrase.ur.call 0.25 en wording
  all ur, @callback
rule phrase.urgent.call 0.25 en wording
  all urgent, @callback
rule phrase.usd.link 0.18 en wording
  all usd, @suspect-link
rule phrase.use.link 0.16 en wording
  all use, @suspect-link
rule phrase.use-your.link 0.25 en wording
  all use your, @suspect-link
rule phrase.ve.link 0.05 en wording
  all ve, @suspect-link
rule phrase.vehicle.link 0.15 en wording
  all vehicle, @suspect-link
rule phrase.verification.link 0.14 en wording
  all verification, @suspect-link
rule phrase.view.link 0.2 en wording
  all view, @suspect-link
rule phrase.visa.link 0.14 en wording
  all visa, @suspect-link
rule phrase.waiting.link 0.05 en wording
  all waiting, @suspect-link
rule phrase.wallet.link 0.17 en wording
  all wallet, @suspect-link
rule phrase.want.link 0.23 en wording
  all want, @suspect-link
rule phrase.want-to.link 0.23 en wording
  all want to, @suspect-link
rule phrase.we-could.link 0.25 en wording
  all we could, @suspect-link
rule phrase.we-need.link 0.11 en wording
  all we need, @suspect-link
rule phrase.we-ve.link 0.04 en wording
  all we ve, @suspect-link
rule phrase.week.link 0.25 en wording
  all week, @suspect-link
rule phrase.week.call 0.03 en wording
  all week, @callback
rule phrase.weekly.link 0.15 en wording
  all weekly, @suspect-link
rule phrase.what.link 0.09 en wording
  all what, @suspect-link
rule phrase.withdrawal.link 0.1 en wording
  all withdrawal, @suspect-link
rule phrase.you-visit.link 0.04 en wording
  all you visit, @suspect-link
rule phrase.your-account.link 0.14 en wording
  all your account, @suspect-link
rule phrase.your-account.call 0.08 en wording
  all your account, @callback
rule phrase.your-bill.link 0.25 en wording
  all your bill, @suspect-link
rule phrase.your-delivery.link 0.09 en wording
  all your delivery, @suspect-link
rule phrase.your-details.link 0.04 en wording
  all your details, @suspect-link
rule phrase.your-information.link 0.08 en wording
  all your information, @suspect-link
rule phrase.your-mobile.link 0.06 en wording
  all your mobile, @suspect-link
rule phrase.your-name.link 0.08 en wording
  all your name, @suspect-link
rule phrase.your-number.link 0.08 en wording
  all your number, @suspect-link
rule phrase.your-phone.link 0.25 en wording
  all your phone, @suspect-link
rule phrase.your-vehicle.link 0.15 en wording
  all your vehicle, @suspect-link
