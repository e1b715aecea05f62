# Written by `npm run fit`, which replaces this file.

rule phrase.abone 0.06 es wording
  all abone, @suspect-way
rule phrase.aceptar 0.04 es wording
  all aceptar, @suspect-way
rule phrase.aduana 0.05 es wording
  all aduana, @suspect-way
rule phrase.aduanas 0.04 es wording
  all aduanas, @suspect-way
rule phrase.aun 0.1 es wording
  all aun, @suspect-way
rule phrase.clic-en 0.13 es wording
  all clic en, @suspect-way
rule phrase.compania 0.2 es wording
  all compania, @suspect-way
rule phrase.comuniquese-con 0.05 es wording
  all comuniquese con, @suspect-way
rule phrase.de-texto 0.2 es wording
  all de texto, @suspect-way
rule phrase.departamento 0.09 es wording
  all departamento, @suspect-way
rule phrase.dolares 0.08 es wording
  all dolares, @suspect-way
rule phrase.edison 0.04 es wording
  all edison, @suspect-way
rule phrase.embargo 0.07 es wording
  all embargo, @suspect-way
rule phrase.en-nuestro 0.04 es wording
  all en nuestro, @suspect-way
rule phrase.estimado 0.2 es wording
  all estimado, @suspect-way
rule phrase.euro 0.15 es wording
  all euro, @suspect-way
rule phrase.fianza 0.2 es wording
  all fianza, @suspect-way
rule phrase.haga-clic 0.14 es wording
  all haga clic, @suspect-way
rule phrase.hoy-por 0.13 es wording
  all hoy por, @suspect-way
rule phrase.ingrese 0.2 es wording
  all ingrese, @suspect-way
rule phrase.llamando-al 0.2 es wording
  all llamando al, @suspect-way
rule phrase.llame-ya 0.04 es wording
  all llame ya, @suspect-way
rule phrase.los-proximos 0.05 es wording
  all los proximos, @suspect-way
rule phrase.multa 0.2 es wording
  all multa, @suspect-way
rule phrase.pague-la 0.18 es wording
  all pague la, @suspect-way
rule phrase.para-reactivarla 0.12 es wording
  all para reactivarla, @suspect-way
rule phrase.pasos 0.2 es wording
  all pasos, @suspect-way
rule phrase.proceso 0.2 es wording
  all proceso, @suspect-way
rule phrase.proximos 0.05 es wording
  all proximos, @suspect-way
rule phrase.reactivarla 0.12 es wording
  all reactivarla, @suspect-way
rule phrase.realizado 0.2 es wording
  all realizado, @suspect-way
rule phrase.seguro-social 0.2 es wording
  all seguro social, @suspect-way
rule phrase.sera 0.2 es wording
  all sera, @suspect-way
rule phrase.sido-bloqueada 0.13 es wording
  all sido bloqueada, @suspect-way
rule phrase.sido-usted 0.08 es wording
  all sido usted, @suspect-way
rule phrase.siga-los 0.16 es wording
  all siga los, @suspect-way
rule phrase.solicitado 0.07 es wording
  all solicitado, @suspect-way
rule phrase.soporte 0.2 es wording
  all soporte, @suspect-way
rule phrase.su-nombre 0.2 es wording
  all su nombre, @suspect-way
rule phrase.su-numero 0.2 es wording
  all su numero, @suspect-way
rule phrase.su-servicio 0.17 es wording
  all su servicio, @suspect-way
rule phrase.tarjeta-en 0.06 es wording
  all tarjeta en, @suspect-way
rule phrase.tarjetas 0.2 es wording
  all tarjetas, @suspect-way
rule phrase.tenemos-un 0.2 es wording
  all tenemos un, @suspect-way
rule phrase.texto 0.2 es wording
  all texto, @suspect-way
rule phrase.un-trabajo 0.1 es wording
  all un trabajo, @suspect-way
rule phrase.y-clave 0.05 es wording
  all y clave, @suspect-way
