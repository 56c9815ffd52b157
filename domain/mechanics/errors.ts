export const mechanicErrors = {
  mechanics_add_on_required: {
    status: 403,
    message: 'Your company’s plan does not include Mechanics. An owner can turn it on.',
  },
  order_status_conflict: {
    status: 409,
    message: 'This order’s status has changed, so that is no longer possible.',
  },
} as const;

export const mechanicFieldErrors = {
  unit_number_in_use: 'Another truck has this unit number.',
  interval_required: 'Enter miles, hours or months.',
  service_date_in_future: 'Choose today or an earlier day.',
  interval_of_other_truck: 'Choose a service of this truck.',
  item_required: 'Add at least one item.',
  too_many_items: 'An order can have at most {{limit}} items.',
} as const;
