# Written by `npm run fit`, which replaces this file.

rule phrase.abone 0.12 es wording
  all abone, @suspect-way
rule phrase.antivirus 0.17 es wording
  all antivirus, @suspect-way
rule phrase.anular 0.07 es wording
  all anular, @suspect-way
rule phrase.bloqueada 0.12 es wording
  all bloqueada, @suspect-way
rule phrase.cancele 0.04 es wording
  all cancele, @suspect-way
rule phrase.cargo 0.04 es wording
  all cargo, @suspect-way
rule phrase.compania 0.2 es wording
  all compania, @suspect-way
rule phrase.credito-de 0.08 es wording
  all credito de, @suspect-way
rule phrase.curso 0.2 es wording
  all curso, @suspect-way
rule phrase.debe 0.06 es wording
  all debe, @suspect-way
rule phrase.denuncia 0.16 es wording
  all denuncia, @suspect-way
rule phrase.departamento 0.11 es wording
  all departamento, @suspect-way
rule phrase.depositar 0.16 es wording
  all depositar, @suspect-way
rule phrase.deposite 0.16 es wording
  all deposite, @suspect-way
rule phrase.dinero 0.2 es wording
  all dinero, @suspect-way
rule phrase.dolares 0.13 es wording
  all dolares, @suspect-way
rule phrase.el-impuesto 0.07 es wording
  all el impuesto, @suspect-way
rule phrase.embargo 0.08 es wording
  all embargo, @suspect-way
rule phrase.fianza 0.2 es wording
  all fianza, @suspect-way
rule phrase.hable 0.2 es wording
  all hable, @suspect-way
rule phrase.hable-con 0.07 es wording
  all hable con, @suspect-way
rule phrase.hoy-para 0.08 es wording
  all hoy para, @suspect-way
rule phrase.hoy-por 0.2 es wording
  all hoy por, @suspect-way
rule phrase.ingrese 0.2 es wording
  all ingrese, @suspect-way
rule phrase.instale 0.03 es wording
  all instale, @suspect-way
rule phrase.la-policia 0.2 es wording
  all la policia, @suspect-way
rule phrase.lic 0.03 es wording
  all lic, @suspect-way
rule phrase.llamando-al 0.2 es wording
  all llamando al, @suspect-way
rule phrase.llame-con 0.12 es wording
  all llame con, @suspect-way
rule phrase.marque 0.08 es wording
  all marque, @suspect-way
rule phrase.medidor 0.13 es wording
  all medidor, @suspect-way
rule phrase.millones 0.07 es wording
  all millones, @suspect-way
rule phrase.multa 0.2 es wording
  all multa, @suspect-way
rule phrase.nombre 0.2 es wording
  all nombre, @suspect-way
rule phrase.numero 0.11 es wording
  all numero, @suspect-way
rule phrase.numero-de 0.2 es wording
  all numero de, @suspect-way
rule phrase.numeros 0.06 es wording
  all numeros, @suspect-way
rule phrase.orden-de 0.2 es wording
  all orden de, @suspect-way
rule phrase.pague-la 0.2 es wording
  all pague la, @suspect-way
rule phrase.para-anular 0.06 es wording
  all para anular, @suspect-way
rule phrase.para-pagar 0.07 es wording
  all para pagar, @suspect-way
rule phrase.por-telefono 0.19 es wording
  all por telefono, @suspect-way
rule phrase.prestamo-de 0.07 es wording
  all prestamo de, @suspect-way
rule phrase.proceso 0.2 es wording
  all proceso, @suspect-way
rule phrase.regala 0.04 es wording
  all regala, @suspect-way
rule phrase.retenida 0.18 es wording
  all retenida, @suspect-way
rule phrase.retenido 0.04 es wording
  all retenido, @suspect-way
rule phrase.secreto 0.06 es wording
  all secreto, @suspect-way
rule phrase.seguro-social 0.2 es wording
  all seguro social, @suspect-way
rule phrase.semanales 0.14 es wording
  all semanales, @suspect-way
rule phrase.sera 0.2 es wording
  all sera, @suspect-way
rule phrase.sido-usted 0.15 es wording
  all sido usted, @suspect-way
rule phrase.sin-cobrar 0.14 es wording
  all sin cobrar, @suspect-way
rule phrase.solo 0.06 es wording
  all solo, @suspect-way
rule phrase.soporte 0.2 es wording
  all soporte, @suspect-way
rule phrase.su-banco 0.2 es wording
  all su banco, @suspect-way
rule phrase.su-linea 0.07 es wording
  all su linea, @suspect-way
rule phrase.su-nombre 0.15 es wording
  all su nombre, @suspect-way
rule phrase.su-numero 0.2 es wording
  all su numero, @suspect-way
rule phrase.sus-claves 0.06 es wording
  all sus claves, @suspect-way
rule phrase.tarjetas 0.2 es wording
  all tarjetas, @suspect-way
rule phrase.tiene-una 0.12 es wording
  all tiene una, @suspect-way
rule phrase.ultimo-aviso 0.03 es wording
  all ultimo aviso, @suspect-way
rule phrase.un-paquete 0.16 es wording
  all un paquete, @suspect-way
rule phrase.veces 0.05 es wording
  all veces, @suspect-way
rule phrase.y-clave 0.1 es wording
  all y clave, @suspect-way
