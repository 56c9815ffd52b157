import type { Translation } from '../en';

export const fieldErrors: Translation['fieldErrors'] = {
  required: 'Llene este campo.',
  invalid: 'Este valor no es válido.',
  too_short: 'Use al menos {{limit}} caracteres.',
  too_long: 'Use como máximo {{limit}} caracteres.',
  not_a_number: 'Ingrese un número con punto decimal, como 12.5.',
  not_an_integer: 'Ingrese un número entero.',
  too_many_decimals: 'Use como máximo {{limit}} decimales.',
  not_above: 'Ingrese más de {{limit}}.',
  below_minimum: 'Ingrese {{limit}} o más.',
  above_maximum: 'Ingrese {{limit}} o menos.',
  invalid_email: 'Ingrese un correo, como nombre@example.com.',
  invalid_phone: 'Ingrese un teléfono, como (512) 555-0142.',
  incomplete_code: 'Ingrese los 6 dígitos.',
  invalid_time_zone: 'Elija una zona horaria de la lista.',
  below_well_bottom: 'Es más profundo que el pozo ({{limit}} ft).',
  above_static_level: 'No puede quedar arriba del nivel estático ({{limit}} ft).',

  before_export_start: 'Elija el primer día o uno posterior.',
  export_range_too_long: 'Exporte como máximo un año a la vez.',

  due_before_issue: 'Elija la fecha de emisión o un día posterior.',
  payment_date_in_future: 'Elija hoy o un día anterior.',
  too_many_lines: 'Use como máximo {{limit}} conceptos.',
  total_too_large: 'Los conceptos suman más de lo que admite un documento.',
  deposit_above_total: 'El anticipo no puede ser mayor que el total.',

  duplicate_serial: 'Este número de serie ya está instalado en este pozo.',
  before_install_date: 'No puede ser antes del día en que se instaló.',

  linked_to_other_customer: 'Otro cliente ya inicia sesión con este dato.',
  too_many_photos: 'Elija como máximo {{limit}} fotos.',
  photo_too_large: 'Cada foto puede pesar hasta {{limit}} MB.',

  unclosed_quote: 'La fila {{limit}} tiene unas comillas sin cerrar. Quítelas o ciérrelas.',

  arrival_end_not_after_start: 'Elija una hora posterior.',
  well_at_other_site: 'Elija un pozo de esta dirección.',
  well_has_job_equipment:
    'Ya se registró equipo en este trabajo, así que su pozo no puede cambiar.',
  belongs_to_other_customer: 'Esto es de otro cliente.',

  unit_number_in_use: 'Otro camión tiene este número de unidad.',
  interval_required: 'Ingrese millas, horas o meses.',
  service_date_in_future: 'Elija hoy o un día anterior.',
  interval_of_other_truck: 'Elija un servicio de este camión.',
  item_required: 'Agregue al menos un artículo.',
  too_many_items: 'Un pedido admite hasta {{limit}} artículos.',

  above_amount_due: 'Es más de lo que se debe.',
  below_used_seats:
    'Su personal ocupa {{limit}} lugares. Primero quite un miembro o una invitación.',

  fitting_size_unlisted:
    'La tabla llega hasta tubería de {{limit}} in. Súmelas al largo de la tubería.',
  too_few_points: 'Ingrese al menos {{limit}} puntos de la curva.',
  too_many_points: 'Ingrese como máximo {{limit}} puntos de la curva.',
  flow_repeated: 'Otro punto tiene este caudal.',
  head_rises: 'Debe bajar conforme sube el caudal.',
  curve_exists: 'Su empresa ya tiene una curva de esta bomba.',

  already_member: 'Esta persona ya es parte de su personal.',
  already_invited: 'Este correo ya tiene una invitación. Reenvíela desde Personal.',
  invalid_invite: 'Ese código es incorrecto, caducó o ya se usó. Pida otra invitación.',
  incomplete_access_code: 'Ingrese las {{limit}} letras y números.',
  invalid_pin: 'Use de 4 a 6 dígitos.',
  wrong_password: 'Esa no es su contraseña.',
  wrong_reset_code: 'Ingrese el código de restablecimiento que le dio un dueño.',
  wrong_company_name: 'Escriba el nombre de la empresa tal como aparece.',

  before_clock_in: 'El fin no puede ser antes del inicio.',
  time_in_future: 'Esa hora aún no llega.',
  work_date_in_future: 'Elija hoy o un día anterior.',
  before_range_start: 'Elija el primer día o uno posterior.',
  range_too_long: 'Exporte como máximo {{limit}} días a la vez.',

  reading_empty: 'Ingrese al menos una medición.',
  reading_in_future: 'Elija hoy o un día anterior.',
  beyond_timer: 'El cronómetro apenas lleva {{limit}} min.',
  before_last_measurement: 'Hay una medición anotada a los {{limit}} min.',
  below_pumping_level: 'No puede ser más profundo que un nivel dinámico ({{limit}} ft).',
};
