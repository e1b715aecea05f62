# Written by `npm run fit`, which replaces this file.

rule phrase.agente.call 0.25 es wording
  all agente, @lured-call
rule phrase.aqui.link 0.15 es wording
  all aqui, @lured-link
rule phrase.banco.call 0.22 es wording
  all banco, @lured-call
rule phrase.clave.link 0.1 es wording
  all clave, @lured-link
rule phrase.credito.link 0.22 es wording
  all credito, @lured-link
rule phrase.cuenta.link 0.25 es wording
  all cuenta, @lured-link
rule phrase.de-diciembre.link 0.06 es wording
  all de diciembre, @lured-link
rule phrase.diciembre.link 0.06 es wording
  all diciembre, @lured-link
rule phrase.dinero.call 0.24 es wording
  all dinero, @lured-call
rule phrase.entrega.link 0.25 es wording
  all entrega, @lured-link
rule phrase.envio-esta.link 0.18 es wording
  all envio esta, @lured-link
rule phrase.esta.link 0.05 es wording
  all esta, @lured-link
rule phrase.eur.link 0.25 es wording
  all eur, @lured-link
rule phrase.evitar.link 0.08 es wording
  all evitar, @lured-link
rule phrase.favor.link 0.25 es wording
  all favor, @lured-link
rule phrase.ha-sido.link 0.09 es wording
  all ha sido, @lured-link
rule phrase.ha-sido.call 0.17 es wording
  all ha sido, @lured-call
rule phrase.hoy.call 0.25 es wording
  all hoy, @lured-call
rule phrase.informa.link 0.15 es wording
  all informa, @lured-link
rule phrase.ingresa.link 0.06 es wording
  all ingresa, @lured-link
rule phrase.la-entrega.link 0.12 es wording
  all la entrega, @lured-link
rule phrase.llamando-al.call 0.22 es wording
  all llamando al, @lured-call
rule phrase.manana.call 0.25 es wording
  all manana, @lured-call
rule phrase.multa.call 0.2 es wording
  all multa, @lured-call
rule phrase.nombre.link 0.25 es wording
  all nombre, @lured-link
rule phrase.nombre.call 0.18 es wording
  all nombre, @lured-call
rule phrase.nueva.link 0.25 es wording
  all nueva, @lured-link
rule phrase.paquete.link 0.25 es wording
  all paquete, @lured-link
rule phrase.paquete-de.link 0.25 es wording
  all paquete de, @lured-link
rule phrase.paquete-esta.link 0.2 es wording
  all paquete esta, @lured-link
rule phrase.para-evitar.link 0.08 es wording
  all para evitar, @lured-link
rule phrase.pension.call 0.18 es wording
  all pension, @lured-call
rule phrase.por-favor.link 0.06 es wording
  all por favor, @lured-link
rule phrase.seguridad.link 0.25 es wording
  all seguridad, @lured-link
rule phrase.sera.link 0.05 es wording
  all sera, @lured-link
rule phrase.sera.call 0.2 es wording
  all sera, @lured-call
rule phrase.sido.link 0.13 es wording
  all sido, @lured-link
rule phrase.sido.call 0.18 es wording
  all sido, @lured-call
rule phrase.siga.link 0.08 es wording
  all siga, @lured-link
rule phrase.siguiente.link 0.03 es wording
  all siguiente, @lured-link
rule phrase.sin.call 0.17 es wording
  all sin, @lured-call
rule phrase.solo.call 0.2 es wording
  all solo, @lured-call
rule phrase.soporte.call 0.25 es wording
  all soporte, @lured-call
rule phrase.sorteo.link 0.25 es wording
  all sorteo, @lured-link
rule phrase.su-cuenta.link 0.25 es wording
  all su cuenta, @lured-link
rule phrase.su-nombre.link 0.25 es wording
  all su nombre, @lured-link
rule phrase.su-nombre.call 0.18 es wording
  all su nombre, @lured-call
rule phrase.su-numero.call 0.14 es wording
  all su numero, @lured-call
rule phrase.su-paquete.link 0.25 es wording
  all su paquete, @lured-link
rule phrase.su-pedido.link 0.15 es wording
  all su pedido, @lured-link
rule phrase.tarjeta.link 0.08 es wording
  all tarjeta, @lured-link
rule phrase.tarjeta-y.link 0.05 es wording
  all tarjeta y, @lured-link
rule phrase.temporalmente.link 0.06 es wording
  all temporalmente, @lured-link
rule phrase.tiene-un.call 0.25 es wording
  all tiene un, @lured-call
rule phrase.ultimo.call 0.13 es wording
  all ultimo, @lured-call
rule phrase.web.link 0.08 es wording
  all web, @lured-link
rule phrase.zelle.call 0.22 es wording
  all zelle, @lured-call
