.mail {
  max-width: 600px;
  margin: 0 auto;
  padding: 8px 16px 32px;
  background: #f4f4f6;
}

.message {
  padding: 16px 16px 1px;
}

h1 + .message {
  margin-top: 16px;
}

.message p {
  margin-bottom: 16px;
}

.code {
  padding: 20px 8px;
  border-radius: 10px;
  background: #cbee3f;
  color: #12180a;
  font-size: 28px;
  font-weight: 700;
  line-height: 32px;
  letter-spacing: 4px;
  text-align: center;
}

.url {
  word-break: break-all;
}
