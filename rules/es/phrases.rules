# Written by `npm run fit`, which replaces this file.

rule phrase.abone.link 0.09 es wording
  all abone, @lured-link
rule phrase.acceso.link 0.22 es wording
  all acceso, @lured-link
rule phrase.agente.call 0.09 es wording
  all agente, @lured-call
rule phrase.ahora.link 0.12 es wording
  all ahora, @lured-link
rule phrase.aqui.link 0.09 es wording
  all aqui, @lured-link
rule phrase.banco.link 0.06 es wording
  all banco, @lured-link
rule phrase.camino.link 0.15 es wording
  all camino, @lured-link
rule phrase.cancele.link 0.09 es wording
  all cancele, @lured-link
rule phrase.clave.link 0.25 es wording
  all clave, @lured-link
rule phrase.compania.call 0.25 es wording
  all compania, @lured-call
rule phrase.confirma.link 0.1 es wording
  all confirma, @lured-link
rule phrase.contacte.call 0.25 es wording
  all contacte, @lured-call
rule phrase.corte.link 0.09 es wording
  all corte, @lured-link
rule phrase.credito.link 0.11 es wording
  all credito, @lured-link
rule phrase.departamento.call 0.14 es wording
  all departamento, @lured-call
rule phrase.devuelto.link 0.12 es wording
  all devuelto, @lured-link
rule phrase.dia.link 0.06 es wording
  all dia, @lured-link
rule phrase.dinero.call 0.25 es wording
  all dinero, @lured-call
rule phrase.el-codigo.call 0.12 es wording
  all el codigo, @lured-call
rule phrase.el-siguiente.link 0.06 es wording
  all el siguiente, @lured-link
rule phrase.embargo.call 0.19 es wording
  all embargo, @lured-call
rule phrase.en-camino.link 0.15 es wording
  all en camino, @lured-link
rule phrase.en-nuestro.link 0.16 es wording
  all en nuestro, @lured-link
rule phrase.entrega.link 0.25 es wording
  all entrega, @lured-link
rule phrase.envio-esta.link 0.25 es wording
  all envio esta, @lured-link
rule phrase.eres.link 0.05 es wording
  all eres, @lured-link
rule phrase.error.call 0.1 es wording
  all error, @lured-call
rule phrase.eur.link 0.25 es wording
  all eur, @lured-link
rule phrase.evitar.link 0.16 es wording
  all evitar, @lured-link
rule phrase.evite.call 0.25 es wording
  all evite, @lured-call
rule phrase.favor.link 0.25 es wording
  all favor, @lured-link
rule phrase.fianza.call 0.18 es wording
  all fianza, @lured-call
rule phrase.formulario.link 0.07 es wording
  all formulario, @lured-link
rule phrase.fue.link 0.08 es wording
  all fue, @lured-link
rule phrase.ha-sido.link 0.25 es wording
  all ha sido, @lured-link
rule phrase.ha-sido.call 0.25 es wording
  all ha sido, @lured-call
rule phrase.haga.link 0.08 es wording
  all haga, @lured-link
rule phrase.hoy.call 0.25 es wording
  all hoy, @lured-call
rule phrase.importe.link 0.1 es wording
  all importe, @lured-link
rule phrase.informa.link 0.06 es wording
  all informa, @lured-link
rule phrase.informa-que.link 0.07 es wording
  all informa que, @lured-link
rule phrase.ingrese.link 0.04 es wording
  all ingrese, @lured-link
rule phrase.inmediato.call 0.04 es wording
  all inmediato, @lured-call
rule phrase.intento.link 0.09 es wording
  all intento, @lured-link
rule phrase.intento-de.link 0.08 es wording
  all intento de, @lured-link
rule phrase.jose.link 0.16 es wording
  all jose, @lured-link
rule phrase.la-entrega.link 0.13 es wording
  all la entrega, @lured-link
rule phrase.le-informa.link 0.06 es wording
  all le informa, @lured-link
rule phrase.llamando.call 0.03 es wording
  all llamando, @lured-call
rule phrase.llamando-al.call 0.25 es wording
  all llamando al, @lured-call
rule phrase.llame-ya.call 0.24 es wording
  all llame ya, @lured-call
rule phrase.los-pasos.link 0.15 es wording
  all los pasos, @lured-link
rule phrase.luz.call 0.13 es wording
  all luz, @lured-call
rule phrase.mano.call 0.25 es wording
  all mano, @lured-call
rule phrase.mexico.link 0.07 es wording
  all mexico, @lured-link
rule phrase.minutos.call 0.11 es wording
  all minutos, @lured-call
rule phrase.movil.link 0.12 es wording
  all movil, @lured-link
rule phrase.movil.call 0.24 es wording
  all movil, @lured-call
rule phrase.multa.call 0.25 es wording
  all multa, @lured-call
rule phrase.nombre.link 0.25 es wording
  all nombre, @lured-link
rule phrase.nombre.call 0.25 es wording
  all nombre, @lured-call
rule phrase.nuestro.link 0.25 es wording
  all nuestro, @lured-link
rule phrase.nueva.link 0.25 es wording
  all nueva, @lured-link
rule phrase.numero-de.link 0.06 es wording
  all numero de, @lured-link
rule phrase.otro.call 0.25 es wording
  all otro, @lured-call
rule phrase.pagando.call 0.25 es wording
  all pagando, @lured-call
rule phrase.pagar.call 0.25 es wording
  all pagar, @lured-call
rule phrase.paquete.link 0.25 es wording
  all paquete, @lured-link
rule phrase.paquete-de.link 0.25 es wording
  all paquete de, @lured-link
rule phrase.paquete-esta.link 0.24 es wording
  all paquete esta, @lured-link
rule phrase.para-evitar.link 0.16 es wording
  all para evitar, @lured-link
rule phrase.pasos.link 0.17 es wording
  all pasos, @lured-link
rule phrase.pendiente.call 0.25 es wording
  all pendiente, @lured-call
rule phrase.pension.link 0.11 es wording
  all pension, @lured-link
rule phrase.perdera.link 0.06 es wording
  all perdera, @lured-link
rule phrase.policia.call 0.25 es wording
  all policia, @lured-call
rule phrase.por-favor.link 0.1 es wording
  all por favor, @lured-link
rule phrase.reconoce.link 0.25 es wording
  all reconoce, @lured-link
rule phrase.registra.link 0.06 es wording
  all registra, @lured-link
rule phrase.regularice.link 0.25 es wording
  all regularice, @lured-link
rule phrase.retenido.link 0.13 es wording
  all retenido, @lured-link
rule phrase.seguridad.link 0.22 es wording
  all seguridad, @lured-link
rule phrase.seguridad.call 0.12 es wording
  all seguridad, @lured-call
rule phrase.sera.link 0.2 es wording
  all sera, @lured-link
rule phrase.sera.call 0.25 es wording
  all sera, @lured-call
rule phrase.sido.link 0.25 es wording
  all sido, @lured-link
rule phrase.sido.call 0.04 es wording
  all sido, @lured-call
rule phrase.siga-los.link 0.13 es wording
  all siga los, @lured-link
rule phrase.siguiente.link 0.06 es wording
  all siguiente, @lured-link
rule phrase.sin.call 0.04 es wording
  all sin, @lured-call
rule phrase.solo.link 0.25 es wording
  all solo, @lured-link
rule phrase.solo.call 0.22 es wording
  all solo, @lured-call
rule phrase.soporte.call 0.25 es wording
  all soporte, @lured-call
rule phrase.su-clave.link 0.09 es wording
  all su clave, @lured-link
rule phrase.su-cuenta.link 0.25 es wording
  all su cuenta, @lured-link
rule phrase.su-identidad.link 0.12 es wording
  all su identidad, @lured-link
rule phrase.su-nombre.link 0.25 es wording
  all su nombre, @lured-link
rule phrase.su-nombre.call 0.25 es wording
  all su nombre, @lured-call
rule phrase.su-numero.link 0.22 es wording
  all su numero, @lured-link
rule phrase.su-numero.call 0.25 es wording
  all su numero, @lured-call
rule phrase.su-paquete.link 0.25 es wording
  all su paquete, @lured-link
rule phrase.su-pedido.link 0.09 es wording
  all su pedido, @lured-link
rule phrase.sus-datos.link 0.07 es wording
  all sus datos, @lured-link
rule phrase.tarjeta.link 0.05 es wording
  all tarjeta, @lured-link
rule phrase.tarjeta-de.link 0.05 es wording
  all tarjeta de, @lured-link
rule phrase.tarjeta-en.link 0.21 es wording
  all tarjeta en, @lured-link
rule phrase.tarjeta-y.link 0.25 es wording
  all tarjeta y, @lured-link
rule phrase.tarjetas.call 0.23 es wording
  all tarjetas, @lured-call
rule phrase.temporalmente.link 0.11 es wording
  all temporalmente, @lured-link
rule phrase.tiene-un.call 0.05 es wording
  all tiene un, @lured-call
rule phrase.ultimo.link 0.07 es wording
  all ultimo, @lured-link
rule phrase.ultimo.call 0.14 es wording
  all ultimo, @lured-call
rule phrase.urgente.call 0.25 es wording
  all urgente, @lured-call
rule phrase.usted.link 0.2 es wording
  all usted, @lured-link
rule phrase.usuario.link 0.09 es wording
  all usuario, @lured-link
rule phrase.zelle.call 0.13 es wording
  all zelle, @lured-call
