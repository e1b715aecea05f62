# Written by `npm run fit`, which replaces this file.

rule phrase.activar 0.03 es wording
  all activar, @suspect-way
rule phrase.actualizacion 0.11 es wording
  all actualizacion, @suspect-way
rule phrase.bancaria 0.07 es wording
  all bancaria, @suspect-way
rule phrase.clic 0.04 es wording
  all clic, @suspect-way
rule phrase.cuenta-ha 0.08 es wording
  all cuenta ha, @suspect-way
rule phrase.cuenta-si 0.14 es wording
  all cuenta si, @suspect-way
rule phrase.datos 0.07 es wording
  all datos, @suspect-way
rule phrase.en-nuestro 0.05 es wording
  all en nuestro, @suspect-way
rule phrase.estimado 0.2 es wording
  all estimado, @suspect-way
rule phrase.importe 0.2 es wording
  all importe, @suspect-way
rule phrase.informa 0.04 es wording
  all informa, @suspect-way
rule phrase.ingrese 0.13 es wording
  all ingrese, @suspect-way
rule phrase.intento 0.13 es wording
  all intento, @suspect-way
rule phrase.la-entrega 0.09 es wording
  all la entrega, @suspect-way
rule phrase.le-informa 0.06 es wording
  all le informa, @suspect-way
rule phrase.localizado 0.04 es wording
  all localizado, @suspect-way
rule phrase.los-pasos 0.2 es wording
  all los pasos, @suspect-way
rule phrase.nombre 0.2 es wording
  all nombre, @suspect-way
rule phrase.paquete-de 0.2 es wording
  all paquete de, @suspect-way
rule phrase.pasos 0.2 es wording
  all pasos, @suspect-way
rule phrase.premio 0.15 es wording
  all premio, @suspect-way
rule phrase.realizado 0.2 es wording
  all realizado, @suspect-way
rule phrase.retenida 0.03 es wording
  all retenida, @suspect-way
rule phrase.seguridad 0.12 es wording
  all seguridad, @suspect-way
rule phrase.sido-usted 0.2 es wording
  all sido usted, @suspect-way
rule phrase.siga-los 0.12 es wording
  all siga los, @suspect-way
rule phrase.su-identidad 0.1 es wording
  all su identidad, @suspect-way
rule phrase.su-nombre 0.2 es wording
  all su nombre, @suspect-way
rule phrase.su-numero 0.2 es wording
  all su numero, @suspect-way
rule phrase.su-paquete 0.19 es wording
  all su paquete, @suspect-way
rule phrase.su-servicio 0.2 es wording
  all su servicio, @suspect-way
rule phrase.su-usuario 0.06 es wording
  all su usuario, @suspect-way
rule phrase.suspendido 0.09 es wording
  all suspendido, @suspect-way
rule phrase.tarjetas 0.2 es wording
  all tarjetas, @suspect-way
rule phrase.usuario 0.06 es wording
  all usuario, @suspect-way
