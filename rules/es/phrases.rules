# Written by `npm run fit`, which replaces this file.

rule phrase.a-todos 0.07 es wording
  all a todos, @suspect-way
rule phrase.abone 0.14 es wording
  all abone, @suspect-way
rule phrase.aceptar 0.04 es wording
  all aceptar, @suspect-way
rule phrase.alertas 0.04 es wording
  all alertas, @suspect-way
rule phrase.antivirus 0.16 es wording
  all antivirus, @suspect-way
rule phrase.anular 0.05 es wording
  all anular, @suspect-way
rule phrase.aun 0.03 es wording
  all aun, @suspect-way
rule phrase.bloqueada 0.06 es wording
  all bloqueada, @suspect-way
rule phrase.clic-en 0.13 es wording
  all clic en, @suspect-way
rule phrase.compania 0.2 es wording
  all compania, @suspect-way
rule phrase.contactos 0.1 es wording
  all contactos, @suspect-way
rule phrase.credito-de 0.07 es wording
  all credito de, @suspect-way
rule phrase.curso 0.2 es wording
  all curso, @suspect-way
rule phrase.de-texto 0.2 es wording
  all de texto, @suspect-way
rule phrase.de-trabajo 0.04 es wording
  all de trabajo, @suspect-way
rule phrase.denuncia 0.16 es wording
  all denuncia, @suspect-way
rule phrase.departamento 0.11 es wording
  all departamento, @suspect-way
rule phrase.depositar 0.14 es wording
  all depositar, @suspect-way
rule phrase.deposite 0.17 es wording
  all deposite, @suspect-way
rule phrase.diarios 0.06 es wording
  all diarios, @suspect-way
rule phrase.dinero 0.2 es wording
  all dinero, @suspect-way
rule phrase.dolares 0.13 es wording
  all dolares, @suspect-way
rule phrase.edison 0.06 es wording
  all edison, @suspect-way
rule phrase.el-impuesto 0.05 es wording
  all el impuesto, @suspect-way
rule phrase.embargo 0.08 es wording
  all embargo, @suspect-way
rule phrase.en-efectivo 0.09 es wording
  all en efectivo, @suspect-way
rule phrase.en-nuestro 0.08 es wording
  all en nuestro, @suspect-way
rule phrase.espana 0.11 es wording
  all espana, @suspect-way
rule phrase.estimado-cliente 0.07 es wording
  all estimado cliente, @suspect-way
rule phrase.euro 0.11 es wording
  all euro, @suspect-way
rule phrase.fianza 0.2 es wording
  all fianza, @suspect-way
rule phrase.hable 0.2 es wording
  all hable, @suspect-way
rule phrase.hable-con 0.07 es wording
  all hable con, @suspect-way
rule phrase.haga-clic 0.16 es wording
  all haga clic, @suspect-way
rule phrase.hoy-para 0.1 es wording
  all hoy para, @suspect-way
rule phrase.hoy-por 0.2 es wording
  all hoy por, @suspect-way
rule phrase.ingrese 0.2 es wording
  all ingrese, @suspect-way
rule phrase.lic 0.03 es wording
  all lic, @suspect-way
rule phrase.licencia 0.04 es wording
  all licencia, @suspect-way
rule phrase.llamando-al 0.2 es wording
  all llamando al, @suspect-way
rule phrase.llame-con 0.14 es wording
  all llame con, @suspect-way
rule phrase.llame-ya 0.03 es wording
  all llame ya, @suspect-way
rule phrase.marque 0.08 es wording
  all marque, @suspect-way
rule phrase.medidor 0.14 es wording
  all medidor, @suspect-way
rule phrase.mensajes-de 0.13 es wording
  all mensajes de, @suspect-way
rule phrase.millones 0.1 es wording
  all millones, @suspect-way
rule phrase.multa 0.2 es wording
  all multa, @suspect-way
rule phrase.nombre 0.2 es wording
  all nombre, @suspect-way
rule phrase.numero 0.14 es wording
  all numero, @suspect-way
rule phrase.numero-de 0.2 es wording
  all numero de, @suspect-way
rule phrase.numeros 0.05 es wording
  all numeros, @suspect-way
rule phrase.ofrece 0.13 es wording
  all ofrece, @suspect-way
rule phrase.orden-de 0.2 es wording
  all orden de, @suspect-way
rule phrase.pagar-el 0.03 es wording
  all pagar el, @suspect-way
rule phrase.pague-la 0.2 es wording
  all pague la, @suspect-way
rule phrase.para-anular 0.04 es wording
  all para anular, @suspect-way
rule phrase.para-pagar 0.06 es wording
  all para pagar, @suspect-way
rule phrase.para-reactivarla 0.11 es wording
  all para reactivarla, @suspect-way
rule phrase.para-recibirlo 0.03 es wording
  all para recibirlo, @suspect-way
rule phrase.para-usted 0.08 es wording
  all para usted, @suspect-way
rule phrase.pasos 0.2 es wording
  all pasos, @suspect-way
rule phrase.pendientes-de 0.2 es wording
  all pendientes de, @suspect-way
rule phrase.por-telefono 0.16 es wording
  all por telefono, @suspect-way
rule phrase.prestamo-de 0.1 es wording
  all prestamo de, @suspect-way
rule phrase.proceso 0.16 es wording
  all proceso, @suspect-way
rule phrase.reactivarla 0.11 es wording
  all reactivarla, @suspect-way
rule phrase.realizado 0.2 es wording
  all realizado, @suspect-way
rule phrase.retenida 0.2 es wording
  all retenida, @suspect-way
rule phrase.retenido 0.06 es wording
  all retenido, @suspect-way
rule phrase.secreto 0.07 es wording
  all secreto, @suspect-way
rule phrase.seguir 0.05 es wording
  all seguir, @suspect-way
rule phrase.seguro-social 0.17 es wording
  all seguro social, @suspect-way
rule phrase.semanales 0.13 es wording
  all semanales, @suspect-way
rule phrase.sera 0.2 es wording
  all sera, @suspect-way
rule phrase.sido-bloqueada 0.16 es wording
  all sido bloqueada, @suspect-way
rule phrase.sido-usted 0.15 es wording
  all sido usted, @suspect-way
rule phrase.siga-los 0.15 es wording
  all siga los, @suspect-way
rule phrase.sin-cobrar 0.13 es wording
  all sin cobrar, @suspect-way
rule phrase.solicitado 0.04 es wording
  all solicitado, @suspect-way
rule phrase.solo 0.08 es wording
  all solo, @suspect-way
rule phrase.soporte 0.2 es wording
  all soporte, @suspect-way
rule phrase.su-banco 0.19 es wording
  all su banco, @suspect-way
rule phrase.su-identidad 0.03 es wording
  all su identidad, @suspect-way
rule phrase.su-linea 0.07 es wording
  all su linea, @suspect-way
rule phrase.su-nombre 0.17 es wording
  all su nombre, @suspect-way
rule phrase.su-numero 0.2 es wording
  all su numero, @suspect-way
rule phrase.su-paquete 0.04 es wording
  all su paquete, @suspect-way
rule phrase.su-seguridad 0.03 es wording
  all su seguridad, @suspect-way
rule phrase.su-servicio 0.09 es wording
  all su servicio, @suspect-way
rule phrase.sus-claves 0.07 es wording
  all sus claves, @suspect-way
rule phrase.tarjetas 0.2 es wording
  all tarjetas, @suspect-way
rule phrase.tenemos-un 0.2 es wording
  all tenemos un, @suspect-way
rule phrase.texto 0.2 es wording
  all texto, @suspect-way
rule phrase.texto-con 0.03 es wording
  all texto con, @suspect-way
rule phrase.tiene-una 0.14 es wording
  all tiene una, @suspect-way
rule phrase.trabajo-de 0.11 es wording
  all trabajo de, @suspect-way
rule phrase.un-paquete 0.16 es wording
  all un paquete, @suspect-way
rule phrase.un-trabajo 0.17 es wording
  all un trabajo, @suspect-way
rule phrase.unicamente 0.09 es wording
  all unicamente, @suspect-way
rule phrase.usando 0.2 es wording
  all usando, @suspect-way
rule phrase.veces 0.04 es wording
  all veces, @suspect-way
rule phrase.verifique 0.08 es wording
  all verifique, @suspect-way
rule phrase.y-clave 0.15 es wording
  all y clave, @suspect-way
