# Single words by what they are about. Each says little, but they carry over to new wordings.

list undo-word
  stop | halt | cancel* | revers* | block | dispute | void | prevent | avoid | reject | decline | undo

list fee-word
  fee | fees | deposit | postage | shipping | surcharge | duty | tariff | commission | bond | bail

list legal-word
  court | judge | judicial | legal | lawsuit | police | sheriff | fbi | federal | investigation | violation* | citation*
  summons | affidavit | criminal | illegal | penalty | penalties | enforcement | fraudulent | immigration | customs

list identity-word
  ssn | identity | passport | your pin | password | credentials | routing | cvv | username | selfie | date of birth | dob

list loss-word
  expire* | expiring | forfeit* | lose | losing | wiped | erased | deleted | terminated | revoked | closed | closing | lapse*

list windfall-word
  payout | grant | grants | allowance | rebate* | relief | compensation | settlement | entitled | guaranteed | gained | award
  selected | chosen | exclusive | unclaimed | giving | cash | winnings | is yours | in your name

list withdrawal-word
  withdraw* | wire | transfer | transferred | debited | deducted | zelle | cashapp | atm

list far-place
  russia | moscow | nigeria | china | ukraine | romania | lagos | dubai | beijing | frankfurt | turkey | overseas | abroad | international

list gossip
  (is | was) (this | that) you ..2 (video | photo | picture | pic) | look who (died | just died) | (private | naked | bare | nude) (pics | photos | pix)
