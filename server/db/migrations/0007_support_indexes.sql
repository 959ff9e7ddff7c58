-- A caller is found by phone, or by name whatever its spaces and letter case.
create index profiles_phone on profiles (phone);--> statement-breakpoint
create index profiles_name on profiles (lower(replace(legal_name, ' ', '')));--> statement-breakpoint
-- For exports by date. These rows arrive in order of time, so block ranges do, and cost writes nothing.
create index payments_paid_at on payments using brin (paid_at);--> statement-breakpoint
create index check_ins_at on check_ins using brin (at);
