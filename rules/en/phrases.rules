# Written by `npm run fit`, which replaces this file.

rule phrase.accepted.call 0.1 en wording
  all accepted, @lured-call
rule phrase.account.link 0.15 en wording
  all account, @lured-link
rule phrase.address.link 0.25 en wording
  all address, @lured-link
rule phrase.amazon.link 0.25 en wording
  all amazon, @lured-link
rule phrase.amazon.call 0.25 en wording
  all amazon, @lured-call
rule phrase.amount.link 0.12 en wording
  all amount, @lured-link
rule phrase.and-call.call 0.25 en wording
  all and call, @lured-call
rule phrase.and-pin.call 0.19 en wording
  all and pin, @lured-call
rule phrase.another.link 0.22 en wording
  all another, @lured-link
rule phrase.apple.link 0.04 en wording
  all apple, @lured-link
rule phrase.apple-store.call 0.2 en wording
  all apple store, @lured-call
rule phrase.application.link 0.03 en wording
  all application, @lured-link
rule phrase.approved.link 0.08 en wording
  all approved, @lured-link
rule phrase.approved.call 0.07 en wording
  all approved, @lured-call
rule phrase.arrange.link 0.05 en wording
  all arrange, @lured-link
rule phrase.arrest.call 0.25 en wording
  all arrest, @lured-call
rule phrase.attempt.link 0.17 en wording
  all attempt, @lured-link
rule phrase.authorize.call 0.13 en wording
  all authorize, @lured-call
rule phrase.awarded.call 0.04 en wording
  all awarded, @lured-call
rule phrase.back.link 0.13 en wording
  all back, @lured-link
rule phrase.back.call 0.12 en wording
  all back, @lured-call
rule phrase.be-unable.link 0.06 en wording
  all be unable, @lured-link
rule phrase.before.link 0.16 en wording
  all before, @lured-link
rule phrase.being.call 0.2 en wording
  all being, @lured-call
rule phrase.below.link 0.23 en wording
  all below, @lured-link
rule phrase.bill.link 0.13 en wording
  all bill, @lured-link
rule phrase.bitcoin.link 0.25 en wording
  all bitcoin, @lured-link
rule phrase.block.link 0.13 en wording
  all block, @lured-link
rule phrase.bond.call 0.21 en wording
  all bond, @lured-call
rule phrase.cancel-this.link 0.15 en wording
  all cancel this, @lured-link
rule phrase.cancellation.call 0.17 en wording
  all cancellation, @lured-call
rule phrase.cancelled.link 0.25 en wording
  all cancelled, @lured-link
rule phrase.car.link 0.04 en wording
  all car, @lured-link
rule phrase.card-has.call 0.12 en wording
  all card has, @lured-call
rule phrase.card-is.call 0.25 en wording
  all card is, @lured-call
rule phrase.card-to.link 0.14 en wording
  all card to, @lured-link
rule phrase.care.call 0.21 en wording
  all care, @lured-call
rule phrase.cash.call 0.25 en wording
  all cash, @lured-call
rule phrase.cash-app.call 0.11 en wording
  all cash app, @lured-call
rule phrase.change.link 0.03 en wording
  all change, @lured-link
rule phrase.choose.link 0.2 en wording
  all choose, @lured-link
rule phrase.click.link 0.25 en wording
  all click, @lured-link
rule phrase.click-on.link 0.04 en wording
  all click on, @lured-link
rule phrase.closed.link 0.14 en wording
  all closed, @lured-link
rule phrase.coinbase.call 0.25 en wording
  all coinbase, @lured-call
rule phrase.compromised.call 0.09 en wording
  all compromised, @lured-call
rule phrase.computer.call 0.25 en wording
  all computer, @lured-call
rule phrase.confirm.link 0.16 en wording
  all confirm, @lured-link
rule phrase.confirm-the.link 0.12 en wording
  all confirm the, @lured-link
rule phrase.confirmed.call 0.25 en wording
  all confirmed, @lured-call
rule phrase.congratulations.link 0.25 en wording
  all congratulations, @lured-link
rule phrase.congratulations.call 0.14 en wording
  all congratulations, @lured-call
rule phrase.contact.link 0.25 en wording
  all contact, @lured-link
rule phrase.contact-our.call 0.16 en wording
  all contact our, @lured-call
rule phrase.customer-your.link 0.16 en wording
  all customer your, @lured-link
rule phrase.customer-your.call 0.22 en wording
  all customer your, @lured-call
rule phrase.customs.link 0.03 en wording
  all customs, @lured-link
rule phrase.cvs.link 0.25 en wording
  all cvs, @lured-link
rule phrase.deliver.link 0.25 en wording
  all deliver, @lured-link
rule phrase.deliver-your.link 0.04 en wording
  all deliver your, @lured-link
rule phrase.deposit.link 0.08 en wording
  all deposit, @lured-link
rule phrase.depot.link 0.19 en wording
  all depot, @lured-link
rule phrase.dept.link 0.12 en wording
  all dept, @lured-link
rule phrase.dept.call 0.11 en wording
  all dept, @lured-call
rule phrase.desk.call 0.25 en wording
  all desk, @lured-call
rule phrase.detail.link 0.25 en wording
  all detail, @lured-link
rule phrase.device.link 0.17 en wording
  all device, @lured-link
rule phrase.do.link 0.21 en wording
  all do, @lured-link
rule phrase.do-not.call 0.25 en wording
  all do not, @lured-call
rule phrase.dont.link 0.04 en wording
  all dont, @lured-link
rule phrase.draw.call 0.11 en wording
  all draw, @lured-call
rule phrase.due-to.link 0.25 en wording
  all due to, @lured-link
rule phrase.e.call 0.14 en wording
  all e, @lured-call
rule phrase.ebay.call 0.19 en wording
  all ebay, @lured-call
rule phrase.ebt.call 0.15 en wording
  all ebt, @lured-call
rule phrase.enable.link 0.04 en wording
  all enable, @lured-link
rule phrase.enter.link 0.16 en wording
  all enter, @lured-link
rule phrase.enter-your.link 0.16 en wording
  all enter your, @lured-link
rule phrase.extra.link 0.09 en wording
  all extra, @lured-link
rule phrase.federal.call 0.05 en wording
  all federal, @lured-call
rule phrase.flagged.call 0.2 en wording
  all flagged, @lured-call
rule phrase.follow-the.link 0.14 en wording
  all follow the, @lured-link
rule phrase.found.link 0.25 en wording
  all found, @lured-link
rule phrase.frm.link 0.25 en wording
  all frm, @lured-link
rule phrase.frozen.call 0.1 en wording
  all frozen, @lured-call
rule phrase.full.link 0.06 en wording
  all full, @lured-link
rule phrase.gbp.link 0.1 en wording
  all gbp, @lured-link
rule phrase.get-your.link 0.22 en wording
  all get your, @lured-link
rule phrase.gift.call 0.04 en wording
  all gift, @lured-call
rule phrase.go.link 0.25 en wording
  all go, @lured-link
rule phrase.go-to.link 0.25 en wording
  all go to, @lured-link
rule phrase.guaranteed.call 0.1 en wording
  all guaranteed, @lured-call
rule phrase.held.link 0.16 en wording
  all held, @lured-link
rule phrase.hello.link 0.14 en wording
  all hello, @lured-link
rule phrase.hold-please.link 0.09 en wording
  all hold please, @lured-link
rule phrase.id.call 0.2 en wording
  all id, @lured-call
rule phrase.identity.link 0.06 en wording
  all identity, @lured-link
rule phrase.immediately.link 0.24 en wording
  all immediately, @lured-link
rule phrase.info.link 0.08 en wording
  all info, @lured-link
rule phrase.inform.link 0.06 en wording
  all inform, @lured-link
rule phrase.information.link 0.25 en wording
  all information, @lured-link
rule phrase.install.link 0.25 en wording
  all install, @lured-link
rule phrase.ipad.link 0.07 en wording
  all ipad, @lured-link
rule phrase.is-being.call 0.19 en wording
  all is being, @lured-call
rule phrase.is-waiting.link 0.16 en wording
  all is waiting, @lured-link
rule phrase.issue.link 0.23 en wording
  all issue, @lured-link
rule phrase.item.link 0.15 en wording
  all item, @lured-link
rule phrase.july.link 0.19 en wording
  all july, @lured-link
rule phrase.june.link 0.03 en wording
  all june, @lured-link
rule phrase.kindly.call 0.09 en wording
  all kindly, @lured-call
rule phrase.kit.link 0.05 en wording
  all kit, @lured-link
rule phrase.label.link 0.06 en wording
  all label, @lured-link
rule phrase.last.call 0.25 en wording
  all last, @lured-call
rule phrase.leave.link 0.1 en wording
  all leave, @lured-link
rule phrase.ledger.link 0.06 en wording
  all ledger, @lured-link
rule phrase.legal.call 0.25 en wording
  all legal, @lured-call
rule phrase.link.link 0.09 en wording
  all link, @lured-link
rule phrase.loan-is.call 0.17 en wording
  all loan is, @lured-call
rule phrase.lock.link 0.2 en wording
  all lock, @lured-link
rule phrase.locked.link 0.08 en wording
  all locked, @lured-link
rule phrase.log.link 0.14 en wording
  all log, @lured-link
rule phrase.log-in.link 0.13 en wording
  all log in, @lured-link
rule phrase.login.link 0.08 en wording
  all login, @lured-link
rule phrase.lost.link 0.07 en wording
  all lost, @lured-link
rule phrase.make.link 0.09 en wording
  all make, @lured-link
rule phrase.march.link 0.05 en wording
  all march, @lured-link
rule phrase.may.link 0.07 en wording
  all may, @lured-link
rule phrase.mcafee.call 0.1 en wording
  all mcafee, @lured-call
rule phrase.message.link 0.07 en wording
  all message, @lured-link
rule phrase.message.call 0.25 en wording
  all message, @lured-call
rule phrase.microsoft.call 0.15 en wording
  all microsoft, @lured-call
rule phrase.min.link 0.14 en wording
  all min, @lured-link
rule phrase.missed.link 0.03 en wording
  all missed, @lured-link
rule phrase.missed-you.link 0.13 en wording
  all missed you, @lured-link
rule phrase.money.call 0.13 en wording
  all money, @lured-call
rule phrase.msg.link 0.21 en wording
  all msg, @lured-link
rule phrase.must-be.call 0.1 en wording
  all must be, @lured-call
rule phrase.name.link 0.19 en wording
  all name, @lured-link
rule phrase.name.call 0.25 en wording
  all name, @lured-call
rule phrase.need-to.link 0.08 en wording
  all need to, @lured-link
rule phrase.netflix.link 0.25 en wording
  all netflix, @lured-link
rule phrase.new.link 0.04 en wording
  all new, @lured-link
rule phrase.new-payee.link 0.04 en wording
  all new payee, @lured-link
rule phrase.norton.call 0.19 en wording
  all norton, @lured-call
rule phrase.notice-your.call 0.25 en wording
  all notice your, @lured-call
rule phrase.now.link 0.25 en wording
  all now, @lured-link
rule phrase.number-has.call 0.25 en wording
  all number has, @lured-call
rule phrase.off.call 0.08 en wording
  all off, @lured-call
rule phrase.only.call 0.25 en wording
  all only, @lured-call
rule phrase.package.call 0.18 en wording
  all package, @lured-call
rule phrase.parcel.link 0.13 en wording
  all parcel, @lured-link
rule phrase.parcel.call 0.19 en wording
  all parcel, @lured-call
rule phrase.pass.link 0.25 en wording
  all pass, @lured-link
rule phrase.pay-the.link 0.16 en wording
  all pay the, @lured-link
rule phrase.pay-the.call 0.07 en wording
  all pay the, @lured-call
rule phrase.payee.link 0.06 en wording
  all payee, @lured-link
rule phrase.paypal.call 0.25 en wording
  all paypal, @lured-call
rule phrase.paypal-you.call 0.04 en wording
  all paypal you, @lured-call
rule phrase.pending.link 0.1 en wording
  all pending, @lured-link
rule phrase.please-confirm.link 0.04 en wording
  all please confirm, @lured-link
rule phrase.please-verify.link 0.05 en wording
  all please verify, @lured-link
rule phrase.please-visit.link 0.25 en wording
  all please visit, @lured-link
rule phrase.prize.call 0.04 en wording
  all prize, @lured-call
rule phrase.provide.link 0.03 en wording
  all provide, @lured-link
rule phrase.rebate.link 0.16 en wording
  all rebate, @lured-link
rule phrase.receive.link 0.25 en wording
  all receive, @lured-link
rule phrase.receive-your.link 0.06 en wording
  all receive your, @lured-link
rule phrase.received.link 0.17 en wording
  all received, @lured-link
rule phrase.records.link 0.16 en wording
  all records, @lured-link
rule phrase.records-show.link 0.15 en wording
  all records show, @lured-link
rule phrase.ref.call 0.25 en wording
  all ref, @lured-call
rule phrase.refund.link 0.25 en wording
  all refund, @lured-link
rule phrase.release.call 0.19 en wording
  all release, @lured-call
rule phrase.reminder.link 0.25 en wording
  all reminder, @lured-link
rule phrase.remove.call 0.19 en wording
  all remove, @lured-call
rule phrase.resolve.link 0.2 en wording
  all resolve, @lured-link
rule phrase.restore.link 0.04 en wording
  all restore, @lured-link
rule phrase.restriction.link 0.08 en wording
  all restriction, @lured-link
rule phrase.reward.link 0.25 en wording
  all reward, @lured-link
rule phrase.right.call 0.04 en wording
  all right, @lured-call
rule phrase.risk.link 0.03 en wording
  all risk, @lured-link
rule phrase.samsung.call 0.17 en wording
  all samsung, @lured-call
rule phrase.security.link 0.19 en wording
  all security, @lured-link
rule phrase.security.call 0.07 en wording
  all security, @lured-call
rule phrase.security-your.call 0.2 en wording
  all security your, @lured-call
rule phrase.selected.call 0.19 en wording
  all selected, @lured-call
rule phrase.send.link 0.25 en wording
  all send, @lured-link
rule phrase.september.link 0.06 en wording
  all september, @lured-link
rule phrase.services.link 0.12 en wording
  all services, @lured-link
rule phrase.set.link 0.23 en wording
  all set, @lured-link
rule phrase.sheriff.call 0.25 en wording
  all sheriff, @lured-call
rule phrase.shipping.link 0.14 en wording
  all shipping, @lured-link
rule phrase.show.link 0.16 en wording
  all show, @lured-link
rule phrase.sim.link 0.04 en wording
  all sim, @lured-link
rule phrase.sms.link 0.06 en wording
  all sms, @lured-link
rule phrase.speak-to.call 0.25 en wording
  all speak to, @lured-call
rule phrase.squad.call 0.16 en wording
  all squad, @lured-call
rule phrase.ssn.link 0.1 en wording
  all ssn, @lured-link
rule phrase.step.link 0.21 en wording
  all step, @lured-link
rule phrase.step-here.link 0.1 en wording
  all step here, @lured-link
rule phrase.submit.link 0.21 en wording
  all submit, @lured-link
rule phrase.support.call 0.19 en wording
  all support, @lured-call
rule phrase.suspend.link 0.04 en wording
  all suspend, @lured-link
rule phrase.suspended.link 0.14 en wording
  all suspended, @lured-link
rule phrase.suspended.call 0.24 en wording
  all suspended, @lured-call
rule phrase.system.link 0.25 en wording
  all system, @lured-link
rule phrase.tax.call 0.08 en wording
  all tax, @lured-call
rule phrase.the-address.link 0.08 en wording
  all the address, @lured-link
rule phrase.the-link.link 0.07 en wording
  all the link, @lured-link
rule phrase.the-new.link 0.21 en wording
  all the new, @lured-link
rule phrase.there.link 0.19 en wording
  all there, @lured-link
rule phrase.this-link.link 0.07 en wording
  all this link, @lured-link
rule phrase.this-transaction.link 0.03 en wording
  all this transaction, @lured-link
rule phrase.to-claim.call 0.14 en wording
  all to claim, @lured-call
rule phrase.to-complete.link 0.04 en wording
  all to complete, @lured-link
rule phrase.to-continue.link 0.08 en wording
  all to continue, @lured-link
rule phrase.to-deliver.link 0.08 en wording
  all to deliver, @lured-link
rule phrase.to-get.call 0.25 en wording
  all to get, @lured-call
rule phrase.to-receive.link 0.25 en wording
  all to receive, @lured-link
rule phrase.to-receive.call 0.21 en wording
  all to receive, @lured-call
rule phrase.to-release.call 0.15 en wording
  all to release, @lured-call
rule phrase.to-update.link 0.04 en wording
  all to update, @lured-link
rule phrase.today.call 0.07 en wording
  all today, @lured-call
rule phrase.today-call.call 0.25 en wording
  all today call, @lured-call
rule phrase.toll.call 0.15 en wording
  all toll, @lured-call
rule phrase.tonight.link 0.11 en wording
  all tonight, @lured-link
rule phrase.tonight.call 0.25 en wording
  all tonight, @lured-call
rule phrase.total.call 0.25 en wording
  all total, @lured-call
rule phrase.traffic.link 0.07 en wording
  all traffic, @lured-link
rule phrase.transaction.link 0.15 en wording
  all transaction, @lured-link
rule phrase.transfer.link 0.16 en wording
  all transfer, @lured-link
rule phrase.two.call 0.04 en wording
  all two, @lured-call
rule phrase.unable.link 0.13 en wording
  all unable, @lured-link
rule phrase.unable-to.link 0.13 en wording
  all unable to, @lured-link
rule phrase.unless.link 0.13 en wording
  all unless, @lured-link
rule phrase.unless-you.call 0.1 en wording
  all unless you, @lured-call
rule phrase.unlock.link 0.25 en wording
  all unlock, @lured-link
rule phrase.unlock-your.link 0.09 en wording
  all unlock your, @lured-link
rule phrase.update-your.link 0.14 en wording
  all update your, @lured-link
rule phrase.updated.link 0.09 en wording
  all updated, @lured-link
rule phrase.ur.call 0.23 en wording
  all ur, @lured-call
rule phrase.use-your.link 0.04 en wording
  all use your, @lured-link
rule phrase.usps.link 0.08 en wording
  all usps, @lured-link
rule phrase.usps.call 0.15 en wording
  all usps, @lured-call
rule phrase.validate.link 0.09 en wording
  all validate, @lured-link
rule phrase.validate-your.link 0.04 en wording
  all validate your, @lured-link
rule phrase.vehicle.link 0.18 en wording
  all vehicle, @lured-link
rule phrase.verification.link 0.16 en wording
  all verification, @lured-link
rule phrase.verify.call 0.23 en wording
  all verify, @lured-call
rule phrase.via.link 0.25 en wording
  all via, @lured-link
rule phrase.video.link 0.19 en wording
  all video, @lured-link
rule phrase.waiting.link 0.14 en wording
  all waiting, @lured-link
rule phrase.wallet.link 0.23 en wording
  all wallet, @lured-link
rule phrase.wallet.call 0.25 en wording
  all wallet, @lured-call
rule phrase.walmart.call 0.1 en wording
  all walmart, @lured-call
rule phrase.week.call 0.09 en wording
  all week, @lured-call
rule phrase.weekly.link 0.18 en wording
  all weekly, @lured-link
rule phrase.wells.link 0.12 en wording
  all wells, @lured-link
rule phrase.were.link 0.25 en wording
  all were, @lured-link
rule phrase.you-follow.link 0.09 en wording
  all you follow, @lured-link
rule phrase.you-just.link 0.11 en wording
  all you just, @lured-link
rule phrase.you-need.link 0.11 en wording
  all you need, @lured-link
rule phrase.you-please.link 0.25 en wording
  all you please, @lured-link
rule phrase.you-visit.link 0.14 en wording
  all you visit, @lured-link
rule phrase.your-access.link 0.08 en wording
  all your access, @lured-link
rule phrase.your-bank.call 0.25 en wording
  all your bank, @lured-call
rule phrase.your-bill.link 0.03 en wording
  all your bill, @lured-link
rule phrase.your-billing.link 0.09 en wording
  all your billing, @lured-link
rule phrase.your-car.link 0.21 en wording
  all your car, @lured-link
rule phrase.your-computer.call 0.19 en wording
  all your computer, @lured-call
rule phrase.your-delivery.link 0.04 en wording
  all your delivery, @lured-link
rule phrase.your-details.link 0.25 en wording
  all your details, @lured-link
rule phrase.your-information.link 0.14 en wording
  all your information, @lured-link
rule phrase.your-name.link 0.09 en wording
  all your name, @lured-link
rule phrase.your-name.call 0.25 en wording
  all your name, @lured-call
rule phrase.your-parcel.link 0.12 en wording
  all your parcel, @lured-link
rule phrase.your-savings.call 0.15 en wording
  all your savings, @lured-call
