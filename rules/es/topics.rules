# Single words by what they are about. Each says little, but they carry over to new wordings.

list undo-word
  anul* | deten* | paraliz* | paralic* | frenar* | rechaz* | revert* | reversion | evit* | impedir | baja

list fee-word
  tasa | tasas | fianza | comision | tramite* | gastos | deposite | consigne | abon* | apertura | inscripcion | portes | manejo | arancel*

list legal-word
  judicial* | juez | juzgado | fiscalia | policia | denuncia* | delito* | investigacion | multa* | sancion* | infraccion* | expediente
  ilegal* | inmigracion | migracion | aduana* | demanda* | !sin embarg* | antifraude | suplantacion

list identity-word
  dni | ine | cedula | curp | rut | ssn | identidad | pasaporte | nip | clave | claves | contrasena | usuario | iban | clabe | coordenadas

list loss-word
  caduc* | expir* | perder* | pierde* | anulad* | eliminad* | revocad* | cerrad* | cierra

list windfall-word
  bono | subsidio | ayuda de | apoyo de | retroactivo | indemnizacion | garantizad* | asegurad* | adjudicad* | preseleccionad* | seleccionad* | elegid*
  regala* | obsequia* | regalito | otorga* | sin cobrar | a su nombre | a tu nombre | autorizo su | efectivo | ahorros

list withdrawal-word
  retiro | retirada | retirar | transferencia | traspas* | bizum | spei | debin | cajero | domiciliad*

list far-place
  rusia | moscu | nigeria | china | ucrania | rumania | lituania | dubai | turquia | extranjero | exterior | internacional

list gossip
  eres tu ..4 (video | foto) | mira quien (murio | fallecio) | fotos tuyas | vot* por mi
