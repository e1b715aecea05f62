# Written by `npm run fit`, which replaces this file.

rule phrase.activar 0.09 es wording
  all activar, @suspect-way
rule phrase.aduana 0.07 es wording
  all aduana, @suspect-way
rule phrase.ahora 0.2 es wording
  all ahora, @suspect-way
rule phrase.de-seguridad 0.05 es wording
  all de seguridad, @suspect-way
rule phrase.entrega 0.09 es wording
  all entrega, @suspect-way
rule phrase.hoy-por 0.14 es wording
  all hoy por, @suspect-way
rule phrase.informa 0.11 es wording
  all informa, @suspect-way
rule phrase.la-entrega 0.04 es wording
  all la entrega, @suspect-way
rule phrase.numero-de 0.2 es wording
  all numero de, @suspect-way
rule phrase.paquete 0.19 es wording
  all paquete, @suspect-way
rule phrase.por-favor 0.19 es wording
  all por favor, @suspect-way
rule phrase.prestamo 0.04 es wording
  all prestamo, @suspect-way
rule phrase.retenida 0.08 es wording
  all retenida, @suspect-way
rule phrase.seguridad 0.2 es wording
  all seguridad, @suspect-way
rule phrase.su-paquete 0.2 es wording
  all su paquete, @suspect-way
