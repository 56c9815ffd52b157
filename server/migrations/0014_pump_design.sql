alter table sizing_runs add column options jsonb not null default '{
  "staticLevelFt": null, "wellDepthFt": null, "casingIn": null, "yieldGpm": null,
  "pumpSetFt": null, "cutInPsi": null, "cutOutPsi": null, "runTimeMinutes": null,
  "wireRunFt": null, "powerSupply": "1x230", "fittingCounts": {}
}';
alter table sizing_runs alter column options drop default;
update sizing_runs set chosen_model = chosen_model || '{"deliveredGpm": null}'
  where chosen_model is not null;

create table company_curves (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  brand text not null,
  model text not null,
  hp double precision not null check (hp > 0),
  diameter_in double precision not null check (diameter_in > 0),
  curve jsonb not null check (jsonb_array_length(curve) >= 3),
  min_gpm double precision,
  max_gpm double precision,
  table_psi double precision check (table_psi >= 0),
  source text not null,
  primary key (company_id, id),
  unique (company_id, model, brand),
  check (min_gpm < max_gpm)
);
