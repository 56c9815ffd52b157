import type { Translation } from '../en';

export const importMessages: Translation['imports']['messages'] = {
  templates: {
    repeated_titles: 'Esta fila repite los títulos de las columnas.',
    total_row: '{{text}} parece un total o una nota al pie.',
    extra_cell:
      '{{text}} queda después de la última columna. Ponga entre comillas un valor que contenga el separador.',
    joined_rows: 'Unas comillas unen esta fila con las siguientes. Quítelas o ciérrelas.',
    no_customer_name: 'Esta fila no tiene nombre de cliente. Agréguelo.',
    no_well_address: 'Esta fila tiene un pozo, pero no su dirección. Agréguela.',
    no_item_name: 'Esta fila no tiene nombre de artículo. Agréguelo.',
    no_price: 'Esta fila no tiene precio. Agréguelo, o ponga 0 si varía.',
    conflicting_columns:
      '{{title}} {{text}} contradice a {{otherTitle}}. Importe solo una de las dos columnas.',
    not_boolean: '{{title}} {{text}} no se entiende como sí o no. Escriba Yes o No.',
    shortened_number:
      '{{title}} {{text}}: la hoja de cálculo lo recortó. Dé formato de texto a la columna e ingréselo de nuevo.',
    multiline_name: '{{title}} {{text}} ocupa varias líneas. Busque unas comillas sueltas.',
    ambiguous_date:
      '{{title}} {{text}} puede ser {{firstDate}} o {{secondDate}}. Escriba {{first}} o {{second}}.',
    not_date: '{{title}} {{text}} no es una fecha completa. Escríbala como 2019-08-03.',
    ambiguous_number:
      '{{title}} {{text}} puede ser {{whole}} o cerca de {{rounded}}. Escriba {{whole}}, o use como máximo dos decimales.',
    in_meters: '{{title}} {{text}} está en metros. Convierta la columna a pies.',
    not_quantity:
      '{{title}} {{text}} no es un número en {{unit}}. Escriba un solo número, como 12.5.',
    not_number: '{{title}} {{text}} no es un número. Escriba un solo número, como 12.5.',
    not_amount: '{{title}} {{text}} no es un monto en dólares y centavos. Escríbalo como 1250.00.',
    not_year: '{{title}} {{text}} no es un año. Escriba los cuatro dígitos, como 1998.',
    changed_id: '{{title}} {{text}} se modificó. Restáurelo o déjelo vacío.',
    invalid_fields: '{{fields}}',
    refused: '{{error}}',
    invalid_phone: '{{text}} no es un teléfono válido, así que va en las notas.',
    invalid_email: '{{text}} no es un correo válido, así que va en las notas.',
    no_street: 'No hay dirección, así que {{text}} va en las notas y no se agrega ningún sitio.',
    credit_balance:
      'Hay un saldo a favor de {{amount}}, así que va en las notas. Descuéntelo de la próxima factura.',
    balance_kept: 'El saldo inicial sigue en {{storedAmount}}. No se copió: {{amount}}.',
    record_kept: 'El registro existente se queda como está. No se copió: {{fields}}.',
    customer_archived: 'El cliente existente está archivado. Restáurelo para verlo en la lista.',
    header_row:
      'Los títulos de las columnas están en la fila {{rowNumber}}. Las filas de arriba se omiten.',
    one_sheet:
      'Solo se lee la hoja “{{sheetName}}”. Para importar otra, guárdela en su propio archivo.',
    numeric_serials:
      'El libro guarda “{{title}}” como números, que pierden los ceros iniciales. Si los tiene, guárdelo como CSV e importe ese archivo.',
    date_order:
      '{{text}} en la fila {{rowNumber}} se lee como {{readDate}}, y las demás fechas igual. Si no es así, escríbalas como {{example}}.',
  },
  untitledColumn: 'El valor',
  yes: 'Sí',
  no: 'No',
  units: {
    feet: 'pies',
    inches: 'pulgadas',
    gpm: 'gpm',
    hp: 'hp',
    volts: 'voltios',
    gallons: 'galones',
    degrees: 'grados',
  },
  fieldLabels: {
    name: 'Nombre',
    phone: 'Teléfono',
    email: 'Correo',
    notes: 'Notas',
    address: 'Dirección',
    lat: 'Latitud',
    lng: 'Longitud',
    accessNotes: 'Notas de acceso',
    depthFt: 'Profundidad del pozo',
    staticLevelFt: 'Nivel estático',
    pumpingLevelFt: 'Nivel dinámico',
    casingIn: 'Ademe',
    yieldGpm: 'Rendimiento',
    drilledYear: 'Año de perforación',
    make: 'Marca',
    model: 'Modelo',
    serial: 'Número de serie',
    installedAt: 'Fecha de instalación',
    flowGpm: 'Caudal de bomba',
    hp: 'Potencia',
    volts: 'Voltaje',
    settingDepthFt: 'Profundidad de bomba',
    gallons: 'Capacidad de tanque',
    unit: 'Unidad',
    taxable: 'Lleva impuesto',
    priceCents: 'Precio',
    unitCents: 'Saldo inicial',
  },
};
