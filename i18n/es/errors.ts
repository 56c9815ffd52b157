import type { Translation } from '../en';

export const errors: Translation['errors'] = {
  invalid_input: 'Revise los campos marcados.',
  malformed_request: 'El servidor no pudo leer esa solicitud.',
  forbidden: 'Su puesto no permite esto. Pida acceso a un dueño.',
  not_found: 'Ese registro ya no está disponible.',
  already_exists: 'Ese registro ya se había guardado.',
  conflict: 'Ese cambio choca con otro registro.',
  too_large: 'Es demasiado grande para enviarlo.',
  unsupported_image: 'Elija una imagen JPEG, PNG o WebP.',
  service_unavailable: 'Wellhead no está disponible por el momento. Intente de nuevo en un minuto.',
  internal_error: 'Algo falló de nuestro lado. Intente de nuevo.',

  accounting_not_available: 'La sincronización contable no está disponible.',
  accounting_not_connected: 'Primero conecte su contabilidad.',
  accounting_service_failed:
    'El servicio de contabilidad no responde. Intente de nuevo en unos minutos.',
  quickbooks_file_too_large:
    'Estas fechas tienen más facturas de las que admite un archivo de QuickBooks. Intente de nuevo.',

  unauthenticated: 'Inicie sesión de nuevo para continuar.',
  wrong_credentials: 'El correo y la contraseña no coinciden.',
  wrong_code: 'Ese código es incorrecto o ya se usó.',
  challenge_expired: 'Ese código ya no es válido. Empiece de nuevo.',
  member_deactivated: 'Su acceso a esta empresa terminó.',
  company_required: 'Primero registre una empresa o únase a una.',
  already_in_company: 'Ya pertenece a una empresa.',
  too_many_attempts: 'Demasiados intentos. Pruebe de nuevo en 15 minutos.',
  sms_unavailable: 'Los SMS no están disponibles en este servidor.',

  payments_not_ready: 'Conecte los pagos para cobrar con tarjeta o ACH',
  document_empty: 'Primero agregue al menos un concepto.',
  quote_expired: 'Esta cotización caducó. Duplíquela para cotizar de nuevo.',
  quote_answered: 'Esta cotización ya se aceptó o se rechazó.',
  quote_not_accepted: 'El anticipo se cobra una vez aceptada la cotización.',
  job_already_invoiced: 'Este trabajo ya tiene factura.',
  invoice_void: 'Esta factura está anulada.',
  invoice_has_payments: 'Esta factura tiene un pago. Primero reviértalo o reembólselo.',
  opening_balance_not_editable:
    'Un saldo inicial no se puede editar. Anúlelo, o facture aparte el trabajo nuevo.',
  payment_processing: 'Hay una transferencia en proceso. Espere a que se acredite o falle.',
  duplicate_check_number: 'Ya se registró un cheque con este número para este cliente.',
  payment_not_reversible:
    'Solo se puede revertir efectivo, un cheque o un saldo a favor aplicado, y solo una vez.',
  payment_not_refundable: 'Este pago no se puede reembolsar aquí.',

  crew_archived: 'Esa cuadrilla está archivada. Elija otra.',
  job_not_movable: 'Un trabajo terminado o cancelado no se puede mover. Primero reábralo.',

  duplicate_serial: 'Este número de serie ya está instalado en este pozo.',
  job_at_other_well: 'Ese trabajo es de otro pozo. Elija otro trabajo.',

  connect_required:
    'El complemento Connect está desactivado, así que la app del propietario y el cuidado del pozo son de solo lectura.',
  checkup_already_booked: 'Esa revisión ya tiene un trabajo.',
  too_many_requests:
    'Acaba de enviar varias solicitudes. Llámenos, o intente de nuevo en 15 minutos.',

  import_file_too_large:
    'Este archivo pesa más de 20 MB. Divídalo e importe las partes una por una.',
  import_too_many_rows:
    'Este archivo tiene más de 100,000 filas. Divídalo e importe las partes una por una.',
  import_too_many_columns: 'Este archivo tiene más de 300 columnas. Elimine las que no necesite.',
  import_workbook_too_large:
    'Este libro es demasiado grande para abrirlo. Guarde la hoja como CSV e importe ese archivo.',
  import_unreadable:
    'No se pudo leer este archivo. Guárdelo como CSV o como libro de Excel (.xlsx).',
  import_empty:
    'Este archivo no tiene nada que importar. Necesita títulos de columna con filas debajo.',
  import_running: 'Hay otra importación en curso. Espere a que termine.',
  import_already_started: 'Esta importación ya empezó.',
  import_not_finished: 'Solo se puede deshacer una importación terminada.',
  import_records_in_use:
    'Esta importación no se puede deshacer porque algunos de sus registros ya se cambiaron o se usaron.',

  job_status_conflict: 'El estado de este trabajo cambió, así que eso ya no es posible.',
  job_cancelled: 'Este trabajo se canceló. Reábralo e intente de nuevo.',
  job_lines_invoiced: 'Este trabajo ya está facturado. Haga el cambio en su factura.',
  request_already_converted: 'Alguien ya creó un trabajo con esta solicitud.',

  mechanics_add_on_required:
    'El plan de su empresa no incluye Mechanics. Un dueño puede activarlo.',
  order_status_conflict: 'El estado de este pedido cambió, así que eso ya no es posible.',

  payments_not_available: 'Los pagos con tarjeta y transferencia no están disponibles.',
  payment_gateway_failed: 'El servicio de pagos no responde. Intente de nuevo en unos minutos.',
  refund_refused: 'El servicio de pagos rechazó este reembolso.',
  nothing_to_pay: 'No hay nada que pagar por ahora.',
  quote_changed: 'Esta cotización cambió después de que la abrió. Léala de nuevo antes de aceptar.',
  invalid_signature: 'La firma falta, es incorrecta o es muy antigua.',

  receipt_invalid: 'No se pudo verificar esa compra con la tienda, así que no se desbloqueó nada.',
  receipt_sandbox: 'Es una compra de prueba, que aquí no desbloquea nada.',
  purchase_of_other_user:
    'Esa suscripción se compró con otra cuenta de Wellhead. Inicie sesión con esa cuenta.',
  store_refused: 'La tienda no completó la compra. Revise su forma de pago e intente de nuevo.',
  store_unreachable: 'No hay conexión con la tienda. Revise su señal e intente de nuevo.',
  store_unavailable: 'Las suscripciones no están disponibles por ahora.',
  owner_required: 'Solo un dueño puede administrar el plan. Pídaselo a un dueño de su empresa.',
  second_step_required:
    'Primero inicie sesión en la app Wellhead para configurar la verificación en dos pasos.',
  form_expired: 'Esa página había caducado, así que no se cambió nada.',

  no_head_required:
    'La carga total es cero o menos, así que el agua corre sin bomba. Revise el desnivel.',
  brand_locked: 'Desbloquee esta marca para ver sus curvas.',
  plan_brand_chosen: 'Ya eligió la marca incluida en su plan.',

  no_seats_left: 'No quedan lugares',
  last_owner: 'Una empresa necesita un dueño. Nombre antes a otro dueño.',
  member_left: 'Esta persona se unió a otra empresa o eliminó su cuenta.',
  own_second_step: 'Cambie su propia verificación en dos pasos en Ajustes.',
  owner_pin_required:
    'Primero un dueño necesita un PIN del checador, porque solo con su PIN se puede salir.',
  unsent_changes:
    'Este dispositivo tiene cambios o fotos sin enviar. Abra Sincronización para verlos.',
  unsent_clock_events: 'Aún hay marcas por enviar. Consiga señal e intente de nuevo.',
  kiosk_revoked:
    'Este checador se apagó. Las marcas pendientes se envían cuando un dueño o alguien de oficina inicie sesión aquí.',

  shift_overlap: 'Estas horas se cruzan con otro turno de la misma persona.',
  shift_open: 'Un turno se puede aprobar cuando termina.',
  time_changed: 'Algunas horas cambiaron después de que las vio. Revíselas y apruebe de nuevo.',
  piece_kind_archived: 'La oficina ya no paga ese tipo de destajo. Elija otro.',
  piece_entry_approved: 'Este destajo ya está aprobado. Pida a la oficina que lo cambie.',

  pump_still_running: 'Primero apague la bomba.',
  flow_test_not_finished: 'Termine el aforo antes de compartir su reporte.',
};
