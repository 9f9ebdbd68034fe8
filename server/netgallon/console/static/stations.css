.stations {
  display: grid;
  gap: 16px;
  width: min(880px, 100%);
  margin: 0 auto;
  padding: 28px 16px;
}
article header,
article li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
article header > div,
article li > div {
  flex: 1 1 280px;
}
article ul {
  margin: 16px 0;
  border-top: 1px solid var(--border);
}
article li {
  padding: 10px 0;
  border-bottom: 1px solid var(--border);
}
article form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}
article label {
  flex: 1 1 160px;
}
article .banner {
  width: 100%;
}
