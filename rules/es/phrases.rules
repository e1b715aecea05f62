# Written by `npm run fit`, which replaces this file.

rule phrase.abone 0.06 es wording
  all abone, @suspect-way
rule phrase.abrir 0.1 es wording
  all abrir, @suspect-way
rule phrase.cancelarlo 0.09 es wording
  all cancelarlo, @suspect-way
rule phrase.compania 0.2 es wording
  all compania, @suspect-way
rule phrase.contacte 0.05 es wording
  all contacte, @suspect-way
rule phrase.cuenta-ha 0.13 es wording
  all cuenta ha, @suspect-way
rule phrase.datos 0.05 es wording
  all datos, @suspect-way
rule phrase.departamento 0.11 es wording
  all departamento, @suspect-way
rule phrase.desactivada 0.07 es wording
  all desactivada, @suspect-way
rule phrase.desea 0.17 es wording
  all desea, @suspect-way
rule phrase.devolucion 0.03 es wording
  all devolucion, @suspect-way
rule phrase.dinero 0.2 es wording
  all dinero, @suspect-way
rule phrase.edison 0.14 es wording
  all edison, @suspect-way
rule phrase.el-siguiente 0.05 es wording
  all el siguiente, @suspect-way
rule phrase.embargo 0.08 es wording
  all embargo, @suspect-way
rule phrase.en-nuestro 0.05 es wording
  all en nuestro, @suspect-way
rule phrase.estimado 0.2 es wording
  all estimado, @suspect-way
rule phrase.fianza 0.13 es wording
  all fianza, @suspect-way
rule phrase.hace 0.13 es wording
  all hace, @suspect-way
rule phrase.hoy-por 0.2 es wording
  all hoy por, @suspect-way
rule phrase.importe 0.08 es wording
  all importe, @suspect-way
rule phrase.ingrese 0.18 es wording
  all ingrese, @suspect-way
rule phrase.intento 0.15 es wording
  all intento, @suspect-way
rule phrase.la-entrega 0.09 es wording
  all la entrega, @suspect-way
rule phrase.licencia 0.03 es wording
  all licencia, @suspect-way
rule phrase.llamando-al 0.2 es wording
  all llamando al, @suspect-way
rule phrase.llame-ya 0.08 es wording
  all llame ya, @suspect-way
rule phrase.los-pasos 0.19 es wording
  all los pasos, @suspect-way
rule phrase.los-proximos 0.08 es wording
  all los proximos, @suspect-way
rule phrase.marque 0.08 es wording
  all marque, @suspect-way
rule phrase.metodo 0.07 es wording
  all metodo, @suspect-way
rule phrase.metodo-de 0.07 es wording
  all metodo de, @suspect-way
rule phrase.multa 0.2 es wording
  all multa, @suspect-way
rule phrase.necesito 0.04 es wording
  all necesito, @suspect-way
rule phrase.nombre 0.2 es wording
  all nombre, @suspect-way
rule phrase.pague-la 0.19 es wording
  all pague la, @suspect-way
rule phrase.paquete-de 0.2 es wording
  all paquete de, @suspect-way
rule phrase.pasos 0.2 es wording
  all pasos, @suspect-way
rule phrase.perdera 0.05 es wording
  all perdera, @suspect-way
rule phrase.premio 0.14 es wording
  all premio, @suspect-way
rule phrase.proceso 0.2 es wording
  all proceso, @suspect-way
rule phrase.proximos 0.08 es wording
  all proximos, @suspect-way
rule phrase.realizado 0.17 es wording
  all realizado, @suspect-way
rule phrase.seguridad 0.13 es wording
  all seguridad, @suspect-way
rule phrase.seguridad-su 0.1 es wording
  all seguridad su, @suspect-way
rule phrase.seguro-social 0.05 es wording
  all seguro social, @suspect-way
rule phrase.sera 0.1 es wording
  all sera, @suspect-way
rule phrase.sido-usted 0.15 es wording
  all sido usted, @suspect-way
rule phrase.siga-los 0.12 es wording
  all siga los, @suspect-way
rule phrase.solicitado 0.18 es wording
  all solicitado, @suspect-way
rule phrase.soporte 0.2 es wording
  all soporte, @suspect-way
rule phrase.soy-yo 0.2 es wording
  all soy yo, @suspect-way
rule phrase.su-acceso 0.03 es wording
  all su acceso, @suspect-way
rule phrase.su-identidad 0.12 es wording
  all su identidad, @suspect-way
rule phrase.su-nombre 0.2 es wording
  all su nombre, @suspect-way
rule phrase.su-numero 0.2 es wording
  all su numero, @suspect-way
rule phrase.su-paquete 0.17 es wording
  all su paquete, @suspect-way
rule phrase.su-servicio 0.11 es wording
  all su servicio, @suspect-way
rule phrase.su-usuario 0.06 es wording
  all su usuario, @suspect-way
rule phrase.tarjeta-en 0.11 es wording
  all tarjeta en, @suspect-way
rule phrase.tarjeta-para 0.04 es wording
  all tarjeta para, @suspect-way
rule phrase.tarjetas 0.2 es wording
  all tarjetas, @suspect-way
rule phrase.tarjetas-de 0.05 es wording
  all tarjetas de, @suspect-way
rule phrase.tenga 0.12 es wording
  all tenga, @suspect-way
rule phrase.usuario 0.03 es wording
  all usuario, @suspect-way
rule phrase.y-clave 0.17 es wording
  all y clave, @suspect-way
