.bank-transfer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 16px;
  border-radius: 16px;
  background: var(--background);
}
.bank-transfer .stack {
  flex: 1 1 15rem;
  gap: 0;
}
.bank-transfer :is(dl, dd, figure) {
  margin: 0;
}
.bank-transfer dt {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.bank-transfer dd {
  font-weight: 600;
  user-select: all;
}
.bank-transfer figure {
  display: grid;
  justify-items: center;
  gap: 4px;
}
.bank-transfer img {
  padding: 6px;
  border-radius: 12px;
  background: #fff;
}
