name: Tradução provisória
credit: Os versículos foram traduzidos por um modelo de IA a partir da King James Version e da Reina-Valera 1909 (model-translated).
