# Fake bank, card, account and tech-support alerts: each lure, with each way to act on it.

rule account-locked.link 0.18 max=0.5 bank accountProblem
  all @account-locked, @business-link
rule account-locked.suspect-link 0 max=0.5 bank accountProblem
  all @account-locked, @suspect-link
rule account-locked.brand-link 0.88 bank accountProblem
  all @account-locked, @open-link, @organisation
rule account-locked.call 0 max=0.35 bank accountProblem
  all @account-locked, @business-call
rule account-locked.brand-call 0.45 bank accountProblem
  all @account-locked, @callback, @organisation

rule lock-threat.link 0.21 max=0.5 bank accountProblem
  all @lock-threat, @business-link
rule lock-threat.suspect-link 0.3 max=0.5 bank accountProblem
  all @lock-threat, @suspect-link
rule lock-threat.call 0.35 max=0.35 bank accountProblem
  all @lock-threat, @business-call
rule lock-threat.brand-call 0.38 bank accountProblem
  all @lock-threat, @callback, @organisation

rule strange-activity.link 0.5 max=0.5 bank accountProblem
  all @strange-activity, @business-link
rule strange-activity.suspect-link 0.49 max=0.5 bank accountProblem
  all @strange-activity, @suspect-link
rule strange-activity.brand-link 0.24 bank accountProblem
  all @strange-activity, @open-link, @organisation
rule strange-activity.call 0 max=0.35 bank accountProblem
  all @strange-activity, @business-call
rule strange-activity.brand-call 0.38 bank accountProblem
  all @strange-activity, @callback, @organisation

rule new-device.link 0 max=0.5 bank accountProblem
  all @new-device, @business-link
rule new-device.suspect-link 0.23 max=0.5 bank accountProblem
  all @new-device, @suspect-link
rule new-device.call 0 max=0.35 bank accountProblem
  all @new-device, @business-call
rule new-device.brand-call 0.26 bank accountProblem
  all @new-device, @callback, @organisation

rule not-you.link 0.23 max=0.5 bank unknownCharge
  all @not-you, @business-link
rule not-you.suspect-link 0.32 max=0.5 bank unknownCharge
  all @not-you, @suspect-link
rule not-you.brand-link 0 bank unknownCharge
  all @not-you, @open-link, @organisation
rule not-you.call 0 max=0.35 bank unknownCharge
  all @not-you, @business-call
rule not-you.brand-call 0 bank unknownCharge
  all @not-you, @callback, @organisation

rule cancel-charge.link 0 max=0.5 bank unknownCharge
  all @cancel-charge, @business-link
rule cancel-charge.suspect-link 0 max=0.5 bank unknownCharge
  all @cancel-charge, @suspect-link
rule cancel-charge.call 0 max=0.35 bank unknownCharge
  all @cancel-charge, @business-call
rule cancel-charge.brand-call 0 bank unknownCharge
  all @cancel-charge, @callback, @organisation

rule charged.suspect-link 0 max=0.5 bank unknownCharge
  all @charged, @suspect-link
rule charged.call 0 max=0.35 bank unknownCharge
  all @charged, @business-call
rule charged.brand-call 0 bank unknownCharge
  all @charged, @callback, @organisation

rule verify-details.link 0 max=0.5 bank asksDetails
  all @verify-details, @business-link
rule verify-details.suspect-link 0.4 max=0.5 bank asksDetails
  all @verify-details, @suspect-link
rule verify-details.brand-link 0.21 bank asksDetails
  all @verify-details, @open-link, @organisation
rule verify-details.call 0.1 max=0.35 bank asksDetails
  all @verify-details, @business-call
rule verify-details.brand-call 0 bank asksDetails
  all @verify-details, @callback, @organisation

rule restore-access.link 0.05 max=0.5 bank asksDetails
  all @restore-access, @business-link
rule restore-access.suspect-link 0.1 max=0.5 bank asksDetails
  all @restore-access, @suspect-link
rule restore-access.call 0.05 max=0.35 bank asksDetails
  all @restore-access, @business-call

rule for-security.suspect-link 0.2 max=0.2 bank wording
  all @for-security, @suspect-link
rule for-security.brand-call 0.16 bank wording
  all @for-security, @callback, @organisation

rule asks-sign-in.link 0.29 max=0.5 bank asksDetails
  all @asks-sign-in, @business-link
rule asks-sign-in.suspect-link 0 max=0.5 bank asksDetails
  all @asks-sign-in, @suspect-link

rule sign-in.suspect-link 0 max=0.5 asksDetails
  all @sign-in, @suspect-link

rule new-security.link 0.49 max=0.5 bank accountProblem
  all @new-security, @business-link
rule new-security.suspect-link 0.21 max=0.5 bank accountProblem
  all @new-security, @suspect-link
rule new-security.call 0.32 max=0.35 bank accountProblem
  all @new-security, @business-call

rule device-infected.link 0.46 max=0.5 accountProblem
  all @device-infected, @business-link
rule device-infected.suspect-link 0.5 max=0.5 accountProblem
  all @device-infected, @suspect-link
rule device-infected.call 0.35 max=0.35 accountProblem
  all @device-infected, @business-call

rule bank-word.suspect-link 0 max=0.2 bank wording
  all @bank-word, @suspect-link
rule bank-word.call 0 max=0.2 bank wording
  all @bank-word, @business-call

rule account.suspect-link 0 max=0.2 wording
  all @account, @suspect-link
