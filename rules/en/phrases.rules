# Written by `npm run fit`, which replaces this file.

rule phrase.account.link 0.14 en wording
  all account, @lured-link
rule phrase.active.link 0.06 en wording
  all active, @lured-link
rule phrase.address.link 0.25 en wording
  all address, @lured-link
rule phrase.agent.call 0.05 en wording
  all agent, @lured-call
rule phrase.amazon.call 0.25 en wording
  all amazon, @lured-call
rule phrase.amount.link 0.07 en wording
  all amount, @lured-link
rule phrase.app.call 0.04 en wording
  all app, @lured-call
rule phrase.application.link 0.08 en wording
  all application, @lured-link
rule phrase.approved.link 0.16 en wording
  all approved, @lured-link
rule phrase.approved.call 0.13 en wording
  all approved, @lured-call
rule phrase.arrest.call 0.25 en wording
  all arrest, @lured-call
rule phrase.back.link 0.15 en wording
  all back, @lured-link
rule phrase.balance.link 0.09 en wording
  all balance, @lured-link
rule phrase.being.call 0.25 en wording
  all being, @lured-call
rule phrase.bill.link 0.19 en wording
  all bill, @lured-link
rule phrase.bitcoin.link 0.15 en wording
  all bitcoin, @lured-link
rule phrase.call-our.call 0.25 en wording
  all call our, @lured-call
rule phrase.cancel.link 0.25 en wording
  all cancel, @lured-link
rule phrase.card-is.call 0.25 en wording
  all card is, @lured-call
rule phrase.care.call 0.18 en wording
  all care, @lured-call
rule phrase.cash.link 0.05 en wording
  all cash, @lured-link
rule phrase.cash.call 0.12 en wording
  all cash, @lured-call
rule phrase.charge.link 0.06 en wording
  all charge, @lured-link
rule phrase.choose.link 0.15 en wording
  all choose, @lured-link
rule phrase.click.link 0.23 en wording
  all click, @lured-link
rule phrase.coinbase.call 0.23 en wording
  all coinbase, @lured-call
rule phrase.come.link 0.25 en wording
  all come, @lured-link
rule phrase.company.call 0.07 en wording
  all company, @lured-call
rule phrase.confirm.link 0.12 en wording
  all confirm, @lured-link
rule phrase.confirm-the.link 0.13 en wording
  all confirm the, @lured-link
rule phrase.congratulations.link 0.25 en wording
  all congratulations, @lured-link
rule phrase.contact.link 0.21 en wording
  all contact, @lured-link
rule phrase.cost.call 0.25 en wording
  all cost, @lured-call
rule phrase.credit.link 0.07 en wording
  all credit, @lured-link
rule phrase.customer-your.call 0.25 en wording
  all customer your, @lured-call
rule phrase.day.link 0.2 en wording
  all day, @lured-link
rule phrase.dear.link 0.23 en wording
  all dear, @lured-link
rule phrase.deliver.link 0.19 en wording
  all deliver, @lured-link
rule phrase.deposit.link 0.19 en wording
  all deposit, @lured-link
rule phrase.depot.link 0.23 en wording
  all depot, @lured-link
rule phrase.detail.link 0.25 en wording
  all detail, @lured-link
rule phrase.device.link 0.23 en wording
  all device, @lured-link
rule phrase.do-not.call 0.25 en wording
  all do not, @lured-call
rule phrase.draw.link 0.2 en wording
  all draw, @lured-link
rule phrase.due-to.link 0.25 en wording
  all due to, @lured-link
rule phrase.enable.link 0.08 en wording
  all enable, @lured-link
rule phrase.enter.link 0.14 en wording
  all enter, @lured-link
rule phrase.federal.call 0.25 en wording
  all federal, @lured-call
rule phrase.follow.link 0.19 en wording
  all follow, @lured-link
rule phrase.frm.link 0.25 en wording
  all frm, @lured-link
rule phrase.go.link 0.25 en wording
  all go, @lured-link
rule phrase.go-to.link 0.25 en wording
  all go to, @lured-link
rule phrase.guaranteed.call 0.18 en wording
  all guaranteed, @lured-call
rule phrase.hello.link 0.08 en wording
  all hello, @lured-link
rule phrase.hours.link 0.06 en wording
  all hours, @lured-link
rule phrase.hr.link 0.09 en wording
  all hr, @lured-link
rule phrase.id.call 0.11 en wording
  all id, @lured-call
rule phrase.immediately.link 0.25 en wording
  all immediately, @lured-link
rule phrase.information.link 0.25 en wording
  all information, @lured-link
rule phrase.iphone.call 0.04 en wording
  all iphone, @lured-call
rule phrase.issue.link 0.19 en wording
  all issue, @lured-link
rule phrase.item.link 0.06 en wording
  all item, @lured-link
rule phrase.july.link 0.16 en wording
  all july, @lured-link
rule phrase.keep.link 0.04 en wording
  all keep, @lured-link
rule phrase.last.call 0.18 en wording
  all last, @lured-call
rule phrase.like.link 0.04 en wording
  all like, @lured-link
rule phrase.link.link 0.22 en wording
  all link, @lured-link
rule phrase.loan.link 0.06 en wording
  all loan, @lured-link
rule phrase.lock.link 0.22 en wording
  all lock, @lured-link
rule phrase.locked.call 0.16 en wording
  all locked, @lured-call
rule phrase.log.link 0.09 en wording
  all log, @lured-link
rule phrase.log-in.link 0.08 en wording
  all log in, @lured-link
rule phrase.may.link 0.05 en wording
  all may, @lured-link
rule phrase.message.link 0.25 en wording
  all message, @lured-link
rule phrase.message.call 0.25 en wording
  all message, @lured-call
rule phrase.min.link 0.23 en wording
  all min, @lured-link
rule phrase.miss.link 0.09 en wording
  all miss, @lured-link
rule phrase.msg.link 0.14 en wording
  all msg, @lured-link
rule phrase.name.call 0.08 en wording
  all name, @lured-call
rule phrase.need-to.link 0.04 en wording
  all need to, @lured-link
rule phrase.netflix.link 0.09 en wording
  all netflix, @lured-link
rule phrase.now.call 0.04 en wording
  all now, @lured-call
rule phrase.number.call 0.25 en wording
  all number, @lured-call
rule phrase.number-has.call 0.1 en wording
  all number has, @lured-call
rule phrase.only.call 0.14 en wording
  all only, @lured-call
rule phrase.order.call 0.13 en wording
  all order, @lured-call
rule phrase.our-records.link 0.07 en wording
  all our records, @lured-link
rule phrase.out.call 0.11 en wording
  all out, @lured-call
rule phrase.outstanding.link 0.14 en wording
  all outstanding, @lured-link
rule phrase.package.link 0.16 en wording
  all package, @lured-link
rule phrase.parcel.link 0.21 en wording
  all parcel, @lured-link
rule phrase.pass.link 0.25 en wording
  all pass, @lured-link
rule phrase.paypal.call 0.06 en wording
  all paypal, @lured-call
rule phrase.pending.link 0.04 en wording
  all pending, @lured-link
rule phrase.please-visit.link 0.25 en wording
  all please visit, @lured-link
rule phrase.possible.link 0.05 en wording
  all possible, @lured-link
rule phrase.re.link 0.13 en wording
  all re, @lured-link
rule phrase.receive.link 0.25 en wording
  all receive, @lured-link
rule phrase.receive-your.link 0.07 en wording
  all receive your, @lured-link
rule phrase.received.link 0.25 en wording
  all received, @lured-link
rule phrase.records.link 0.08 en wording
  all records, @lured-link
rule phrase.records-show.link 0.07 en wording
  all records show, @lured-link
rule phrase.ref.link 0.1 en wording
  all ref, @lured-link
rule phrase.ref.call 0.12 en wording
  all ref, @lured-call
rule phrase.refund.link 0.25 en wording
  all refund, @lured-link
rule phrase.refund.call 0.12 en wording
  all refund, @lured-call
rule phrase.release.call 0.14 en wording
  all release, @lured-call
rule phrase.reminder.link 0.24 en wording
  all reminder, @lured-link
rule phrase.remove.call 0.15 en wording
  all remove, @lured-call
rule phrase.reply.link 0.25 en wording
  all reply, @lured-link
rule phrase.resolve.link 0.17 en wording
  all resolve, @lured-link
rule phrase.restriction.link 0.08 en wording
  all restriction, @lured-link
rule phrase.reward.link 0.15 en wording
  all reward, @lured-link
rule phrase.rs.link 0.25 en wording
  all rs, @lured-link
rule phrase.safe.link 0.07 en wording
  all safe, @lured-link
rule phrase.security.link 0.11 en wording
  all security, @lured-link
rule phrase.security.call 0.25 en wording
  all security, @lured-call
rule phrase.selected.call 0.17 en wording
  all selected, @lured-call
rule phrase.send.link 0.19 en wording
  all send, @lured-link
rule phrase.service.link 0.19 en wording
  all service, @lured-link
rule phrase.services.link 0.1 en wording
  all services, @lured-link
rule phrase.set.link 0.08 en wording
  all set, @lured-link
rule phrase.show.link 0.1 en wording
  all show, @lured-link
rule phrase.sms.link 0.07 en wording
  all sms, @lured-link
rule phrase.step.link 0.05 en wording
  all step, @lured-link
rule phrase.still.link 0.25 en wording
  all still, @lured-link
rule phrase.support.call 0.24 en wording
  all support, @lured-call
rule phrase.suspended.link 0.05 en wording
  all suspended, @lured-link
rule phrase.suspended.call 0.25 en wording
  all suspended, @lured-call
rule phrase.system.link 0.07 en wording
  all system, @lured-link
rule phrase.thank.link 0.16 en wording
  all thank, @lured-link
rule phrase.thank-you.link 0.16 en wording
  all thank you, @lured-link
rule phrase.thanks.link 0.19 en wording
  all thanks, @lured-link
rule phrase.thanks.call 0.11 en wording
  all thanks, @lured-call
rule phrase.the-address.link 0.06 en wording
  all the address, @lured-link
rule phrase.there.link 0.25 en wording
  all there, @lured-link
rule phrase.to-claim.call 0.24 en wording
  all to claim, @lured-call
rule phrase.to-confirm.link 0.03 en wording
  all to confirm, @lured-link
rule phrase.to-update.link 0.16 en wording
  all to update, @lured-link
rule phrase.today.link 0.03 en wording
  all today, @lured-link
rule phrase.today-call.call 0.09 en wording
  all today call, @lured-call
rule phrase.total.call 0.13 en wording
  all total, @lured-call
rule phrase.transaction.link 0.12 en wording
  all transaction, @lured-link
rule phrase.transfer.link 0.11 en wording
  all transfer, @lured-link
rule phrase.unable.link 0.14 en wording
  all unable, @lured-link
rule phrase.unable-to.link 0.14 en wording
  all unable to, @lured-link
rule phrase.unlock.link 0.05 en wording
  all unlock, @lured-link
rule phrase.ur.call 0.21 en wording
  all ur, @lured-call
rule phrase.via.link 0.25 en wording
  all via, @lured-link
rule phrase.view.link 0.06 en wording
  all view, @lured-link
rule phrase.wallet.link 0.08 en wording
  all wallet, @lured-link
rule phrase.weekly.link 0.13 en wording
  all weekly, @lured-link
rule phrase.were.link 0.22 en wording
  all were, @lured-link
rule phrase.you-please.link 0.25 en wording
  all you please, @lured-link
rule phrase.you-visit.link 0.04 en wording
  all you visit, @lured-link
rule phrase.your-access.link 0.06 en wording
  all your access, @lured-link
rule phrase.your-account.link 0.25 en wording
  all your account, @lured-link
rule phrase.your-bank.call 0.25 en wording
  all your bank, @lured-call
rule phrase.your-details.link 0.03 en wording
  all your details, @lured-link
rule phrase.your-information.link 0.07 en wording
  all your information, @lured-link
rule phrase.your-name.call 0.08 en wording
  all your name, @lured-call
rule phrase.your-parcel.link 0.13 en wording
  all your parcel, @lured-link
