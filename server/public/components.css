.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 32px;
  padding: 20px 0;
}

.masthead nav {
  display: flex;
  gap: 8px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand img {
  border-radius: 9px;
}

.account {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-left: auto;
  font-size: 0.875rem;
}

.pill {
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 500;
}

.primary,
.pill[aria-current='page'] {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}

.plain {
  padding: 0 4px;
  background: none;
}

.block {
  width: 100%;
}

.danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.notice {
  margin: 8px 0 16px;
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 500;
}

.notice:not(.danger) {
  background: var(--accent-soft);
}

.field-error {
  margin: 0;
  color: var(--danger);
  font-size: 0.875rem;
}

.badge {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--accent-soft);
  color: var(--foreground);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
  vertical-align: middle;
  white-space: nowrap;
}

.badge.merge {
  background: var(--surface);
}

.badge.reject {
  background: var(--danger-soft);
  color: var(--danger);
}

.stack {
  display: grid;
  align-content: start;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

.row label {
  flex: 1 1 200px;
}

.suggestions {
  align-items: center;
  font-size: 0.875rem;
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
}

.columns {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 16px 32px;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin: 6px 0 0;
  font-size: 0.875rem;
}

blockquote {
  margin: 12px 0 0;
  padding-left: 12px;
  border-left: 3px solid var(--accent);
  font-size: 0.875rem;
}

summary {
  margin: -8px 0;
  padding: 12px 0;
  color: var(--muted);
  font-size: 0.875rem;
  cursor: pointer;
}

details[open] summary {
  margin-bottom: 0;
}

details p {
  margin: 8px 0;
  font-size: 0.875rem;
}

.name-list {
  margin: 0;
  padding: 0;
  columns: 140px;
  font-size: 0.875rem;
  line-height: 1.9;
  list-style: none;
}

.timeline {
  margin: 0;
  padding: 0;
  list-style: none;
}

.timeline li {
  display: grid;
  grid-template-columns: 88px 1fr auto;
  align-items: center;
  gap: 4px 16px;
  padding: 14px 0;
  border-top: 1px solid var(--border);
}

.timeline .muted {
  font-size: 0.875rem;
}

.byline {
  text-align: right;
}

.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 24px;
}

.empty {
  padding: 64px 0;
  text-align: center;
}

.empty h2 {
  margin: 12px 0 4px;
}

@media (max-width: 720px) {
  .masthead nav {
    order: 1;
    width: 100%;
  }

  .account span {
    display: none;
  }

  .columns {
    grid-template-columns: 1fr;
  }

  .row label {
    flex-basis: 100%;
  }

  .row:not(.suggestions) button {
    flex: 1;
  }

  .timeline li {
    grid-template-columns: 88px 1fr;
    align-items: start;
  }

  .byline {
    grid-column: 2;
    text-align: left;
  }
}
