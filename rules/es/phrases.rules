# Written by `npm run fit`, which replaces this file.

rule phrase.ahora.link 0.04 es wording
  all ahora, @suspect-link
rule phrase.aqui.link 0.24 es wording
  all aqui, @suspect-link
rule phrase.aviso.link 0.15 es wording
  all aviso, @suspect-link
rule phrase.banca.link 0.25 es wording
  all banca, @suspect-link
rule phrase.banco.link 0.18 es wording
  all banco, @suspect-link
rule phrase.banco-de.link 0.16 es wording
  all banco de, @suspect-link
rule phrase.clave.link 0.04 es wording
  all clave, @suspect-link
rule phrase.correos.link 0.05 es wording
  all correos, @suspect-link
rule phrase.credito.link 0.05 es wording
  all credito, @suspect-link
rule phrase.cuenta.link 0.25 es wording
  all cuenta, @suspect-link
rule phrase.cuenta.call 0.07 es wording
  all cuenta, @callback
rule phrase.de-diciembre.link 0.04 es wording
  all de diciembre, @suspect-link
rule phrase.debe.link 0.14 es wording
  all debe, @suspect-link
rule phrase.desde.call 0.25 es wording
  all desde, @callback
rule phrase.diciembre.link 0.04 es wording
  all diciembre, @suspect-link
rule phrase.en-linea.link 0.05 es wording
  all en linea, @suspect-link
rule phrase.entrega.link 0.18 es wording
  all entrega, @suspect-link
rule phrase.esta.link 0.25 es wording
  all esta, @suspect-link
rule phrase.esta-en.link 0.07 es wording
  all esta en, @suspect-link
rule phrase.estimado.link 0.06 es wording
  all estimado, @suspect-link
rule phrase.eur.link 0.2 es wording
  all eur, @suspect-link
rule phrase.evitar.link 0.16 es wording
  all evitar, @suspect-link
rule phrase.favor.link 0.2 es wording
  all favor, @suspect-link
rule phrase.hemos.link 0.09 es wording
  all hemos, @suspect-link
rule phrase.hola.link 0.04 es wording
  all hola, @suspect-link
rule phrase.identidad.link 0.15 es wording
  all identidad, @suspect-link
rule phrase.informa.link 0.17 es wording
  all informa, @suspect-link
rule phrase.ingresa.link 0.04 es wording
  all ingresa, @suspect-link
rule phrase.la-entrega.link 0.16 es wording
  all la entrega, @suspect-link
rule phrase.las-instrucciones.link 0.13 es wording
  all las instrucciones, @suspect-link
rule phrase.los-pasos.link 0.03 es wording
  all los pasos, @suspect-link
rule phrase.manana.link 0.08 es wording
  all manana, @suspect-link
rule phrase.mensaje-de.link 0.03 es wording
  all mensaje de, @suspect-link
rule phrase.nombre.link 0.25 es wording
  all nombre, @suspect-link
rule phrase.numero.link 0.22 es wording
  all numero, @suspect-link
rule phrase.numero-de.link 0.13 es wording
  all numero de, @suspect-link
rule phrase.paquete.link 0.25 es wording
  all paquete, @suspect-link
rule phrase.paquete-esta.link 0.06 es wording
  all paquete esta, @suspect-link
rule phrase.para-evitar.link 0.16 es wording
  all para evitar, @suspect-link
rule phrase.pasos.link 0.06 es wording
  all pasos, @suspect-link
rule phrase.pedido.link 0.12 es wording
  all pedido, @suspect-link
rule phrase.pero.link 0.14 es wording
  all pero, @suspect-link
rule phrase.por-favor.link 0.08 es wording
  all por favor, @suspect-link
rule phrase.puede.link 0.25 es wording
  all puede, @suspect-link
rule phrase.seguridad.link 0.16 es wording
  all seguridad, @suspect-link
rule phrase.seguridad.call 0.07 es wording
  all seguridad, @callback
rule phrase.sera.link 0.22 es wording
  all sera, @suspect-link
rule phrase.sido.link 0.21 es wording
  all sido, @suspect-link
rule phrase.sin.link 0.25 es wording
  all sin, @suspect-link
rule phrase.sin.call 0.16 es wording
  all sin, @callback
rule phrase.sorteo.link 0.25 es wording
  all sorteo, @suspect-link
rule phrase.su-cuenta.link 0.15 es wording
  all su cuenta, @suspect-link
rule phrase.su-nombre.link 0.25 es wording
  all su nombre, @suspect-link
rule phrase.su-paquete.link 0.25 es wording
  all su paquete, @suspect-link
rule phrase.tarjeta-de.link 0.16 es wording
  all tarjeta de, @suspect-link
rule phrase.temporalmente.link 0.05 es wording
  all temporalmente, @suspect-link
rule phrase.transferencia.link 0.04 es wording
  all transferencia, @suspect-link
rule phrase.usted.link 0.06 es wording
  all usted, @suspect-link
rule phrase.usted.call 0.25 es wording
  all usted, @callback
rule phrase.usuario.link 0.11 es wording
  all usuario, @suspect-link
rule phrase.web.link 0.17 es wording
  all web, @suspect-link
